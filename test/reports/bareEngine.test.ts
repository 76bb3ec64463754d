import { readFileSync } from "node:fs";
import { runInNewContext } from "node:vm";

// What React Native and Expo add to the language. There is no Buffer, Worker, process or document.
const PHONE_GLOBALS = {
  setTimeout,
  clearTimeout,
  setImmediate,
  queueMicrotask,
  TextEncoder,
  TextDecoder,
};

test("exceljs and fflate need nothing from Node or a browser", async () => {
  const load = (name) =>
    `((module, exports) => { ${readFileSync(require.resolve(name), "utf8")}\n; return module.exports; })(...newModule())`;
  const script = `
    globalThis.global = globalThis.window = globalThis.self = globalThis;
    // Bytes must belong to this context, as they do where there is only one.
    const encoder = new TextEncoder();
    TextEncoder = class { encode = (text) => Uint8Array.from(encoder.encode(text)) };
    const newModule = (exports = {}) => [{ exports }, exports];
    const ownPromise = Promise;
    const excel = ${load("exceljs/dist/exceljs.bare.min.js")};
    const { Zip, ZipDeflate, unzipSync, strFromU8 } = ${load("fflate/browser")};

    const workbook = new excel.Workbook();
    workbook.addWorksheet("Sessions").addRow(["Pasar Minggu"]);
    workbook.xlsx.writeBuffer().then((bytes) => {
      const zipped = [];
      const zip = new Zip((error, chunk) => zipped.push(...chunk));
      const part = new ZipDeflate("strings");
      zip.add(part);
      part.push(unzipSync(new Uint8Array(bytes))["xl/sharedStrings.xml"], true);
      zip.end();
      return { text: strFromU8(unzipSync(Uint8Array.from(zipped)).strings), keptPromise: Promise === ownPromise };
    });`;

  const { text, keptPromise } = await runInNewContext(script, { ...PHONE_GLOBALS });
  expect(text).toContain("Pasar Minggu");
  expect(keptPromise).toBe(true);
});
