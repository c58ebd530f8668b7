/** A stand-in for expo-file-system. `fileSizes` maps the URI of each existing file to its size. */
export const fileSizes = new Map<string, number>();
export const upload = jest.fn();
export const downloadFileAsync = jest.fn();
export const Paths = { cache: { uri: 'file:///cache' }, document: { uri: 'file:///documents' } };
export const UploadType = { MULTIPART: 1 };

function joinUri(parts: (string | { uri: string })[]): string {
  return parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
}

export class Directory {
  readonly uri: string;

  constructor(...parts: (string | { uri: string })[]) {
    this.uri = joinUri(parts);
  }

  create() {}
}

export class File {
  static downloadFileAsync = downloadFileAsync;

  readonly uri: string;

  constructor(...parts: (string | { uri: string })[]) {
    this.uri = joinUri(parts);
  }

  get exists() {
    return fileSizes.has(this.uri);
  }

  get contentUri() {
    return this.uri.replace('file://', 'content://');
  }

  get size() {
    return fileSizes.get(this.uri) ?? 0;
  }

  delete() {
    if (!fileSizes.delete(this.uri)) throw new Error(`File ${this.uri} does not exist.`);
  }

  async move(destination: File) {
    fileSizes.set(destination.uri, this.size);
    this.delete();
  }

  upload(url: string, options: unknown) {
    return upload(this.uri, url, options);
  }
}
