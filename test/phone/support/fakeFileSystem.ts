/** The part of expo-file-system that the adapters use, kept in memory and keyed by URI. */
export const files = new Map<string, string | Uint8Array>();

export const Paths = { cache: { uri: 'file:///cache' } };

type UriPart = string | { uri: string };

function joinUri(parts: UriPart[]) {
  return parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
}

export class File {
  uri: string;

  constructor(...parts: UriPart[]) {
    this.uri = joinUri(parts);
  }
  get exists() {
    return files.has(this.uri);
  }
  create() {
    files.set(this.uri, '');
  }
  write(content: Uint8Array) {
    files.set(this.uri, content);
  }
  async base64() {
    const content = files.get(this.uri);
    if (content === undefined) throw new Error(`${this.uri} does not exist`);
    return Buffer.from(content).toString('base64');
  }
  delete() {
    if (!files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }
}

export class Directory {
  uri: string;

  constructor(...parts: UriPart[]) {
    this.uri = joinUri(parts);
  }
  get exists() {
    return this.listUris().length > 0;
  }
  delete() {
    this.listUris().forEach((uri) => files.delete(uri));
  }
  private listUris() {
    return [...files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }
}
