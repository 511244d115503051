import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { DownloadError, type FileService, type LocalFile, TEMPORARY_DIRECTORY } from '../files';
import { hasErrorCode } from './errors';
import { deleteIfExists, listRootDirectories, prepareFile, resolveFile } from './storagePaths';

/** Where the picker, manipulator and print modules write, inside the cache directory. */
const MODULE_DIRECTORIES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];
// A file system allows 255 bytes in a name, and a character takes up to 4.
const MAX_NAME_LENGTH = 63;

/** expo-file-system reports the status only in its message: "response has status: 404". */
function parseStatus(error: unknown): number | null {
  const match = /has status:? (\d{3})/.exec(String(error));
  return match ? Number(match[1]) : null;
}

declare global {
  interface FormData {
    /** React Native streams a part that names a local file. */
    append(name: string, value: { uri: string; name: string; type: string }): void;
  }
}

function sanitizeName(name: string): string {
  // "." and ".." would name a directory, which an overwriting copy deletes.
  const safeName = name.replace(/[\\/:*?"<>|[\]{}^`%#]|^\.+$/g, '_');
  return Array.from(safeName).slice(-MAX_NAME_LENGTH).join('');
}

async function shareFile({ path, name, mimeType }: LocalFile): Promise<void> {
  const source = resolveFile(path);
  // The receiving app shows the name on disk. On Android it can read the URI later, when another
  // file of the same name has been shared, so each source has its own directory.
  const directory = `${TEMPORARY_DIRECTORY}/shared/${source.name}`;
  const namedCopy = prepareFile(`${directory}/${sanitizeName(name)}`);
  await source.copy(namedCopy, { overwrite: true });
  await shareAsync(namedCopy.uri, { mimeType, dialogTitle: name });
}

async function saveToChosenDirectory({ path, name, mimeType }: LocalFile): Promise<boolean> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    const content = await resolveFile(path).bytes();
    directory.createFile(sanitizeName(name), mimeType).write(content);
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'ERR_PICKER_CANCELLED')) return false;
    throw error;
  }
}

export const expoFiles: FileService = {
  async findUri(path) {
    const file = resolveFile(path);
    return file.exists ? file.uri : null;
  },

  async downloadFile({ url, headers, path, signal, onProgress }) {
    // Android writes straight to the destination, so an interrupted download leaves part of a file.
    const partialPath = `${TEMPORARY_DIRECTORY}/partial/${randomUUID()}`;
    try {
      const download = await File.downloadFileAsync(url, prepareFile(partialPath), {
        headers,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0),
      });
      await download.move(prepareFile(path), { overwrite: true });
    } catch (error) {
      deleteIfExists(resolveFile(partialPath));
      throw new DownloadError(parseStatus(error));
    }
  },

  async readText(path) {
    const file = resolveFile(path);
    return file.exists ? file.text() : null;
  },

  async writeText(path, text) {
    prepareFile(path).write(text);
  },

  async deleteFile(path) {
    deleteIfExists(resolveFile(path));
  },

  async appendToForm(form, fieldName, { path, name, mimeType }) {
    form.append(fieldName, { uri: resolveFile(path).uri, name, type: mimeType });
  },

  shareFile,

  async saveFile(file) {
    if (Platform.OS === 'android') return { isConfirmed: await saveToChosenDirectory(file) };
    // "Save to Files" is in the iOS share sheet, which does not report the user's choice.
    await shareFile(file);
    return { isConfirmed: false };
  },

  async clearAll() {
    const moduleDirectories = MODULE_DIRECTORIES.map((name) => new Directory(Paths.cache, name));
    [...listRootDirectories(), ...moduleDirectories].forEach(deleteIfExists);
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
