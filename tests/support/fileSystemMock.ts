// The part of expo-file-system that the app uses, with its refusals, over a map of paths.

export const contentsByUri = new Map<string, string | Uint8Array>();

class Entry {
  uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments
      .map((segment) => (typeof segment === 'string' ? segment : segment.uri))
      .join('/');
  }

  get exists() {
    return [...contentsByUri.keys()].some((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }

  create({ overwrite = false, idempotent = false } = {}) {
    if (this.exists && !overwrite && !idempotent) throw new Error(`${this.uri} already exists`);
    contentsByUri.set(this.uri, '');
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const uri of contentsByUri.keys()) {
      if (`${uri}/`.startsWith(`${this.uri}/`)) contentsByUri.delete(uri);
    }
  }
}

export class File extends Entry {
  get size() {
    return contentsByUri.get(this.uri)?.length;
  }

  write(content: string | Uint8Array) {
    contentsByUri.set(this.uri, content);
  }

  async text() {
    return contentsByUri.get(this.uri);
  }

  async move(destination: File, options: { overwrite?: boolean }) {
    destination.create(options);
    destination.write(contentsByUri.get(this.uri)!);
    this.delete();
    this.uri = destination.uri;
  }
}

export const Directory = Entry;
export const Paths = { cache: new Entry('cache'), document: new Entry('document') };
