import { deleteTree, device } from './device';
import { sendRequest } from './network';

// Like the native module, this rejects a missing source, a missing parent and an existing destination.

type Segment = string | { uri: string };

// The getters follow `relocateContainer`; on a phone the modules that hold them would be reloaded.
export const Paths = {
  document: {
    get uri() {
      return `${device.containerUri}/documents`;
    },
  },
  cache: {
    get uri() {
      return `${device.containerUri}/cache`;
    },
  },
};

abstract class Entry {
  uri: string;

  constructor(...segments: Segment[]) {
    this.uri = segments
      .map((segment) => (typeof segment === 'string' ? segment : segment.uri))
      .join('/');
  }

  abstract get exists(): boolean;

  get parentDirectory(): Directory {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist.`);
    deleteTree(this.uri);
  }
}

export class Directory extends Entry {
  get exists() {
    return [Paths.document.uri, Paths.cache.uri, ...device.directories].includes(this.uri);
  }

  create(options: { intermediates?: boolean; idempotent?: boolean } = {}) {
    if (this.exists && options.idempotent) return;
    if (options.intermediates)
      this.parentDirectory.create({ intermediates: true, idempotent: true });
    assertCreatable(this);
    device.directories.add(this.uri);
  }
}

export class File extends Entry {
  static async downloadFileAsync(
    url: string,
    file: File,
    options: { headers: Record<string, string>; idempotent?: boolean },
  ) {
    const response = await sendRequest(new Request(url, { headers: options.headers }));
    if (!response.ok) throw new Error(`response has status: ${response.status}`);
    if (file.exists && options.idempotent) file.delete();
    file.create();
    file.write(new Uint8Array(await response.arrayBuffer()));
    return file;
  }

  get exists() {
    return device.files.has(this.uri);
  }

  create() {
    assertCreatable(this);
    this.write(new Uint8Array());
  }

  write(content: Uint8Array) {
    device.files.set(this.uri, content);
  }

  move(destination: File) {
    const content = device.files.get(this.uri);
    if (!content) throw new Error(`${this.uri} does not exist.`);
    destination.create();
    destination.write(content);
    this.delete();
  }
}

function assertCreatable(entry: Entry) {
  if (entry.exists) throw new Error(`${entry.uri} already exists.`);
  if (!entry.parentDirectory.exists) throw new Error(`The parent of ${entry.uri} does not exist.`);
}
