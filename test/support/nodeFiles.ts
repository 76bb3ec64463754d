import { closeSync, mkdirSync, openSync, readSync, rmSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import type { Files, InputFile } from "@/services/files";

/** A file on disk as if the attendant had picked it. */
export function inputFileAt(path: string, chunkBytes = 65_536): InputFile {
  return {
    size: statSync(path).size,
    async open() {
      const descriptor = openSync(path, "r");
      return {
        async read() {
          const chunk = new Uint8Array(chunkBytes);
          return chunk.subarray(0, readSync(descriptor, chunk));
        },
        close: async () => closeSync(descriptor),
      };
    },
    release: async () => undefined,
  };
}

export interface NodeFiles extends Files {
  /** What went to the share sheet, oldest first. */
  shared: { path: string; mimeType: string }[];
  /** The path that the picker gives; null backs out. */
  chosen: string | null;
}

/** Exports go to `folder`, which `clearExports` deletes: keep nothing else in it. */
export function nodeFiles(folder: string): NodeFiles {
  const files: NodeFiles = {
    shared: [],
    chosen: null,
    async create(name) {
      mkdirSync(folder, { recursive: true });
      const path = join(folder, name);
      const descriptor = openSync(path, "w");
      let isOpen = true;
      const close = async () => {
        if (isOpen) closeSync(descriptor);
        isOpen = false;
      };
      return {
        write: async (bytes) => writeFileSync(descriptor, bytes),
        close,
        discard: () => close().then(() => rmSync(path, { force: true })),
        share: async (mimeType) => void files.shared.push({ path, mimeType }),
      };
    },
    pick: async () => (files.chosen === null ? null : inputFileAt(files.chosen)),
    clearExports: async () => rmSync(folder, { recursive: true, force: true }),
  };
  return files;
}
