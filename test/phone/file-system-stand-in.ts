// The part of expo-file-system that storage mode uses, on a temporary directory. Unlike the
// library's own mock it keeps times on a move, and it has the hazards of the Swift and Kotlin code.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** What `java.net.URI` refuses in a path. */
const ILLEGAL_URI_PATTERN = /[[\]|^ ]/;

export const FileMode = { ReadOnly: 'r', ReadWrite: 'rw', WriteOnly: 'w', Truncate: 'wt' };

abstract class Item {
  uri: string;

  constructor(parent: string | Item, ...names: string[]) {
    this.uri = [typeof parent === 'string' ? parent : parent.uri, ...names].join('/');
  }

  get systemPath(): string {
    if (ILLEGAL_URI_PATTERN.test(this.uri)) throw new Error(`Illegal character in ${this.uri}`);
    return decodeURIComponent(this.uri.replace('file://', ''));
  }

  /** Decomposed, as on iOS. */
  get name(): string {
    return path.basename(this.systemPath).normalize('NFD');
  }

  get exists(): boolean {
    if (!fs.existsSync(this.systemPath)) return false;
    return fs.statSync(this.systemPath).isDirectory() === this instanceof Directory;
  }

  delete(): void {
    fs.rmSync(this.systemPath, { recursive: true });
  }

  async copy(target: Item): Promise<void> {
    await fs.promises.copyFile(this.systemPath, target.systemPath, fs.constants.COPYFILE_EXCL);
  }

  moveSync(target: Item, { overwrite = false } = {}): void {
    const isContainer = target instanceof Directory && target.exists;
    const destination = isContainer ? new File(target, encodeURIComponent(this.name)) : target;
    if (!overwrite && fs.existsSync(destination.systemPath)) throw new Error('Destination exists');
    fs.renameSync(this.systemPath, destination.systemPath);
    this.uri = destination.uri;
  }
}

export class Directory extends Item {
  create({ intermediates = false, idempotent = false } = {}): void {
    if (!idempotent || !this.exists) fs.mkdirSync(this.systemPath, { recursive: intermediates });
  }

  list(): Item[] {
    return fs.readdirSync(this.systemPath, { withFileTypes: true }).map((entry) => {
      const name = encodeURIComponent(entry.name);
      return entry.isDirectory() ? new Directory(this, name) : new File(this, name);
    });
  }
}

export class File extends Item {
  get size(): number {
    return fs.statSync(this.systemPath).size;
  }

  get lastModified(): number | null {
    return this.exists ? Math.floor(fs.statSync(this.systemPath).mtimeMs) : null;
  }

  /** As on iOS, it deletes a directory at the same path. */
  create(): void {
    if (this.exists) throw new Error('File exists');
    fs.rmSync(this.systemPath, { recursive: true, force: true });
    this.write('');
  }

  write(content: string | Uint8Array): void {
    fs.writeFileSync(this.systemPath, content);
  }

  async bytes(): Promise<Uint8Array> {
    return Uint8Array.from(await fs.promises.readFile(this.systemPath));
  }

  open(mode: string): FileHandle {
    const descriptor = fs.openSync(this.systemPath, mode === FileMode.ReadOnly ? 'r' : 'r+');
    if (mode === FileMode.Truncate) fs.ftruncateSync(descriptor);
    return new FileHandle(descriptor);
  }
}

class FileHandle {
  offset = 0;

  constructor(private readonly descriptor: number) {}

  readBytes(length: number): Uint8Array {
    const buffer = new Uint8Array(length);
    const byteCount = fs.readSync(this.descriptor, buffer, 0, length, this.offset);
    this.offset += byteCount;
    return buffer.subarray(0, byteCount);
  }

  writeBytes(bytes: Uint8Array): void {
    this.offset += fs.writeSync(this.descriptor, bytes, 0, bytes.byteLength, this.offset);
  }

  close(): void {
    fs.closeSync(this.descriptor);
  }
}

const sandbox = new Directory(`file://${fs.mkdtempSync(path.join(tmpdir(), 'tuckloft-phone-'))}`);

/** A test file deletes `document` when it ends. */
export const Paths = { document: sandbox, cache: sandbox, availableDiskSpace: 1_000_000_000 };
