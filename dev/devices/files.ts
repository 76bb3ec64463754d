import type { Files } from "@/services/files";

const CHUNK_BYTES = 65_536;
const downloads: string[] = [];

function download(name: string, content: Blob): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(content);
  link.download = name;
  link.click();
  downloads.push(link.href);
}

function chooseFile(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.addEventListener("change", () => resolve(input.files?.[0] ?? null));
    input.addEventListener("cancel", () => resolve(null));
    input.click();
  });
}

/** The share sheet is a download, and the document picker is the browser's file chooser. */
export const browserFiles: Files = {
  async create(name) {
    let parts: Blob[] = [];
    return {
      write: async (bytes) => void parts.push(new Blob([bytes.slice()])),
      close: async () => undefined,
      discard: async () => void (parts = []),
      share: async (type) => download(name, new Blob(parts, { type })),
    };
  },

  async pick() {
    const file = await chooseFile();
    if (!file) return null;
    return {
      size: file.size,
      async open() {
        let offset = 0;
        return {
          read: async () =>
            new Uint8Array(await file.slice(offset, (offset += CHUNK_BYTES)).arrayBuffer()),
          close: async () => undefined,
        };
      },
      release: async () => undefined,
    };
  },

  async clearExports() {
    for (const url of downloads.splice(0)) URL.revokeObjectURL(url);
  },
};
