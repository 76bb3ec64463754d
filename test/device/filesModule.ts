// expo-file-system on a real folder. Like its Android side, it refuses to create what exists,
// to delete what does not, and to use a handle that is closed or of the other mode.
import fs from "node:fs";
import { basename, extname, join } from "node:path";

export const Paths = { cache: "" };
export const FileMode = { ReadOnly: "r", WriteOnly: "w" };

class Entry {
  constructor(...parts) {
    this.path = join(...parts.map((part) => part.path ?? part.replace("file://", "")));
    this.uri = `file://${this.path}`;
    this.name = basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  get extension() {
    return extname(this.path);
  }
  get size() {
    return fs.statSync(this.path).size;
  }
  create() {
    fs.writeFileSync(this.path, "", { flag: "wx" });
  }
  open(mode) {
    let descriptor = fs.openSync(this.path, mode);
    return {
      writeBytes: (bytes) => void fs.writeSync(descriptor, bytes),
      readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, fs.readSync(descriptor, bytes));
      },
      close() {
        if (descriptor !== null) fs.closeSync(descriptor);
        descriptor = null;
      },
    };
  }
}

export class Directory extends Entry {
  create({ idempotent = false } = {}) {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.path);
  }
  list() {
    return fs.readdirSync(this.path).map((name) => new File(this, name));
  }
}
