/** An in-memory react-native-fs that rejects where the library does. */
const files = new Map<string, string>();
const directories = new Set<string>();

const toPath = (pathOrUri: string) => pathOrUri.replace(/^file:\/\//, '');
const getParent = (path: string) => path.slice(0, path.lastIndexOf('/'));
const isWithin = (path: string, ancestor: string) =>
  path === ancestor || path.startsWith(`${ancestor}/`);

export function readFakeFile(pathOrUri: string): string {
  const content = files.get(toPath(pathOrUri));
  if (content === undefined) {
    throw new Error(`ENOENT: ${pathOrUri}`);
  }
  return content;
}

export function writeFakeFile(path: string, content: string): void {
  if (!directories.has(getParent(path))) {
    throw new Error(`ENOENT: ${getParent(path)}`);
  }
  files.set(path, content);
}

export function listFakeFiles(): string[] {
  return [...files.keys()];
}

export function resetFakeFileSystem(): void {
  files.clear();
  directories.clear();
  directories.add('/tmp');
}

export default {
  CachesDirectoryPath: '/cache',
  TemporaryDirectoryPath: '/tmp',

  async mkdir(path: string) {
    directories.add(path);
  },

  async readFile(path: string) {
    return readFakeFile(path);
  },

  async readDir(directory: string) {
    return listFakeFiles()
      .filter(path => getParent(path) === directory)
      .map(path => ({ path, name: path.slice(directory.length + 1) }));
  },

  async copyFile(source: string, destination: string) {
    writeFakeFile(destination, readFakeFile(source));
  },

  async moveFile(source: string, destination: string) {
    writeFakeFile(destination, readFakeFile(source));
    files.delete(toPath(source));
  },

  async unlink(target: string) {
    const paths = [...files.keys(), ...directories].filter(path =>
      isWithin(path, target),
    );
    if (paths.length === 0) {
      throw new Error(`ENOENT: ${target}`);
    }
    for (const path of paths) {
      files.delete(path);
      directories.delete(path);
    }
  },
};
