import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { getDocumentAsync } from "expo-document-picker";
import { Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { files } from "@/device/files";
import { writeFile } from "@/services/files";
import { scratchPath } from "../backup/support";

jest.mock("expo-file-system", () => jest.requireActual("./filesModule"));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

beforeEach(() => mkdirSync((Paths.cache = scratchPath("cache"))));

const exported = () => readdirSync(join(Paths.cache, "exports"));
const save = (name) => writeFile(files, name, (file) => file.write(Buffer.from(name)));

function pickCopyOf(content, name) {
  const folder = join(Paths.cache, "DocumentPicker");
  getDocumentAsync.mockImplementationOnce(async () => {
    mkdirSync(folder, { recursive: true });
    writeFileSync(join(folder, name), content);
    return { canceled: false, assets: [{ uri: `file://${join(folder, name)}` }] };
  });
  return files.pick();
}

test("an export is written in pieces and shared by its file address", async () => {
  const backup = await writeFile(files, "a.json", async (file) => {
    await file.write(Buffer.from("[1,"));
    await file.write(Buffer.from("2]"));
  });
  await backup.share("application/json");

  const path = join(Paths.cache, "exports", "a.json");
  expect(readFileSync(path, "utf8")).toBe("[1,2]");
  expect(shareAsync).toHaveBeenCalledWith(`file://${path}`, { mimeType: "application/json" });
});

test("only the latest export of each kind stays in the cache", async () => {
  for (const name of ["a.json", "a.xlsx", "b.xlsx", "b.json", "b.json"]) await save(name);
  expect(exported()).toEqual(["b.json", "b.xlsx"]);
});

test("a failed export leaves no file", async () => {
  const failing = writeFile(files, "a.json", () => Promise.reject(new Error("stopped")));
  await expect(failing).rejects.toThrow("stopped");
  expect(exported()).toEqual([]);
});

test("a picked file of any type is read in chunks, and its copy is deleted", async () => {
  const file = await pickCopyOf("x".repeat(70_000), "copy.bin");
  const reader = await file.open();
  const chunks = [await reader.read(), await reader.read(), await reader.read()];
  await reader.close();
  await file.release();

  expect(getDocumentAsync).toHaveBeenCalledWith({ type: "*/*", copyToCacheDirectory: true });
  expect([file.size, ...chunks.map((chunk) => chunk.length)]).toEqual([70_000, 65_536, 4464, 0]);
  expect(readdirSync(join(Paths.cache, "DocumentPicker"))).toEqual([]);
});

test("backing out of the picker gives null, and clears a copy that was left behind", async () => {
  await pickCopyOf("{}", "left.json");
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await files.pick()).toBeNull();
  expect(existsSync(join(Paths.cache, "DocumentPicker"))).toBe(false);
});

test("clearing deletes exports and picked copies, and works when there are none", async () => {
  await save("a.json");
  await pickCopyOf("{}", "copy.json");

  await files.clearExports();
  await files.clearExports();

  expect(readdirSync(Paths.cache)).toEqual([]);
});
