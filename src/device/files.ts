import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { Files } from "@/services/files";

const CHUNK_BYTES = 65_536;
const EXPORTS = "exports";
// The document picker puts its copies here.
const PICKED = "DocumentPicker";

const cacheFolder = (name: string) => new Directory(Paths.cache, name);

function remove(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const files: Files = {
  async create(name) {
    const folder = cacheFolder(EXPORTS);
    folder.create({ idempotent: true });
    const file = new File(folder, name);
    // The receiving app reads a file after the sheet closes, so it stays until the next of its kind.
    folder
      .list()
      .filter((earlier) => earlier.name.endsWith(file.extension))
      .forEach(remove);
    file.create();
    const handle = file.open(FileMode.WriteOnly);
    return {
      write: async (bytes) => handle.writeBytes(bytes),
      close: async () => handle.close(),
      async discard() {
        handle.close();
        remove(file);
      },
      share: (mimeType) => shareAsync(file.uri, { mimeType }),
    };
  },

  async pick() {
    // A copy is left behind when the app is killed during a restore.
    remove(cacheFolder(PICKED));
    // Chat apps relabel files, so any type can be chosen.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    const file = new File(assets[0].uri);
    return {
      size: file.size,
      async open() {
        const handle = file.open(FileMode.ReadOnly);
        return {
          read: async () => handle.readBytes(CHUNK_BYTES),
          close: async () => handle.close(),
        };
      },
      release: async () => remove(file),
    };
  },

  async clearExports() {
    [EXPORTS, PICKED].map(cacheFolder).forEach(remove);
  },
};
