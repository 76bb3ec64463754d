import { readFileSync, statSync } from "node:fs";
import path from "node:path";
import { expo } from "./expo";

const OUTPUT = ".cache/bundle";

export interface AndroidBundle {
  bytecodePath: string;
  bytecodeBytes: number;
  /** Each bundled file's source, by its path from the project's root, such as "/src/App.tsx". */
  modules: Map<string, string>;
}

const readJson = <Shape>(file: string) => JSON.parse(readFileSync(file, "utf8")) as Shape;

/** Builds the release bundle's Hermes bytecode, which needs no Android SDK. */
export function exportAndroid(): AndroidBundle {
  expo(`export --platform android --source-maps --output-dir ${OUTPUT}`);
  const { fileMetadata } = readJson<{ fileMetadata: { android: { bundle: string } } }>(
    `${OUTPUT}/metadata.json`,
  );
  const bytecodePath = path.join(OUTPUT, fileMetadata.android.bundle);
  const map = readJson<{ sources: string[]; sourcesContent: (string | null)[] }>(
    `${bytecodePath}.map`,
  );
  return {
    bytecodePath,
    bytecodeBytes: statSync(bytecodePath).size,
    modules: new Map(map.sources.map((source, index) => [source, map.sourcesContent[index] ?? ""])),
  };
}
