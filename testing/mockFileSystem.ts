/** An in-memory expo-file-system that fails where the native modules fail. */

export const contents = new Map<string, string>();
const directoryUris = new Set<string>();

export function resetFileSystem() {
  contents.clear();
  directoryUris.clear();
}

class Entry {
  uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments
      .map((segment) => (typeof segment === 'string' ? segment : segment.uri))
      .join('/');
  }

  get name() {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = jest.fn<Promise<Directory>, []>();

  get exists() {
    return this.list().length > 0;
  }

  create() {
    directoryUris.add(this.uri);
  }

  createFile(name: string) {
    this.create();
    return new File(this, name);
  }

  list() {
    const uris = [...contents.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    return uris.map((uri) => new File(uri));
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    this.list().forEach((file) => file.delete());
  }
}

export class File extends Entry {
  static downloadFileAsync = jest.fn<Promise<File>, [string, File, object]>();

  get exists() {
    return contents.has(this.uri);
  }

  get size() {
    return contents.get(this.uri)?.length ?? 0;
  }

  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }

  async text() {
    const content = contents.get(this.uri);
    if (content === undefined) throw new Error(`${this.uri} does not exist`);
    return content;
  }

  bytes() {
    return this.text();
  }

  write(content: string) {
    if (!directoryUris.has(this.parentDirectory.uri))
      throw new Error(`${this.uri} has no directory`);
    contents.set(this.uri, content);
  }

  delete() {
    if (!contents.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }

  async copy(destination: File, options?: { overwrite: boolean }) {
    if (destination.exists && !options?.overwrite) throw new Error(`${destination.uri} exists`);
    destination.write(await this.text());
  }

  async move(destination: File, options?: { overwrite: boolean }) {
    await this.copy(destination, options);
    this.delete();
    this.uri = destination.uri;
  }
}

export const Paths = {
  document: new Directory('file:///document'),
  cache: new Directory('file:///cache'),
};
