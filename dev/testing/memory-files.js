/** The part of expo-file-system that the app uses, over a map of paths to bytes. */
const files = new Map();

class Entry {
  constructor(...parts) {
    this.uri = parts.join('/');
  }
}

class File extends Entry {
  get size() {
    return files.get(this.uri).length;
  }
  create = () => files.set(this.uri, Buffer.alloc(0));
  write = (text) => void files.set(this.uri, Buffer.from(text));
  delete = () => void files.delete(this.uri);
  arrayBuffer = async () => Uint8Array.from(files.get(this.uri)).buffer;
}

class Directory extends Entry {
  inside = () => [...files.keys()].filter((path) => path.startsWith(`${this.uri}/`));
  get exists() {
    return this.inside().length > 0;
  }
  delete = () => this.inside().forEach((path) => files.delete(path));
}

module.exports = { File, Directory, Paths: { cache: 'file:///cache' }, files };
