import { Directory, File, Paths } from 'expo-file-system';

import { TEMPORARY_DIRECTORY } from '../files';

const ROOT_DIRECTORY = 'account';

export function listRootDirectories(): Directory[] {
  return [Paths.document, Paths.cache].map((parent) => new Directory(parent, ROOT_DIRECTORY));
}

export function resolveFile(path: string): File {
  const parent = path.startsWith(`${TEMPORARY_DIRECTORY}/`) ? Paths.cache : Paths.document;
  return new File(parent, ROOT_DIRECTORY, path);
}

/** Resolves `path` and creates its parent directories. */
export function prepareFile(path: string): File {
  const file = resolveFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
