import type { Worksheet } from "exceljs";
import { strFromU8, strToU8, unzipSync, Zip, ZipDeflate } from "fflate";
import type { OutputFile } from "../files";
import { textCell, type CellValue } from "./cells";

const MODEL_ROW = /<row r="2".*?<\/row>/;
const MODEL_CELL = /<c r="([A-Z]+)2"( s="\d+")/g;

// A small hash table and little searching: rows repeat so much that more buys almost nothing.
const QUICK = { level: 2, mem: 4 } as const;

const escapeXml = (text: string) => text.replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`);

// Codes, plates and states need neither escapes nor their spaces kept.
const SINGLE_WORD = /^[A-Za-z\d-]*$/;

/** Writes one column's cells. An inline string is never read as a formula or a number. */
function cellWriter(letter = "", style = "") {
  // Joined once here, because a cell's cost is the number of its pieces.
  const start = `<c r="${letter}`;
  const [asNumber, asWord, asText] = [
    "><v>",
    ' t="inlineStr"><is><t>',
    ' t="inlineStr"><is><t xml:space="preserve">',
  ].map((opening) => ['"', style, opening].join(""));
  return (row: string, value: CellValue): string => {
    if (value === null) return "";
    if (typeof value === "number") return `${start}${row}${asNumber}${value}</v></c>`;
    return SINGLE_WORD.test(value)
      ? `${start}${row}${asWord}${value}</t></is></c>`
      : `${start}${row}${asText}${escapeXml(textCell(value))}</t></is></c>`;
  };
}

/** Has exceljs write the workbook with one model row, which shows where rows go and their styles. */
async function takeApart(sheet: Worksheet, rowCount: number) {
  sheet.addRow(sheet.columns.map(() => 0));
  const path = `xl/worksheets/sheet${sheet.id}.xml`;
  const { [path]: sheetPart, ...otherParts } = unzipSync(
    new Uint8Array(await sheet.workbook.xlsx.writeBuffer()),
    { filter: ({ name }) => !name.endsWith("/") },
  );
  const xml = strFromU8(sheetPart ?? new Uint8Array());
  const model = MODEL_ROW.exec(xml);
  if (!model) throw new Error(`exceljs wrote no model row in ${path}`);
  return {
    path,
    otherParts,
    head: xml
      .slice(0, model.index)
      .replace(/(<dimension ref="A1:[A-Z]+)2/, (_, start) => `${start}${rowCount + 1}`),
    cells: [...model[0].matchAll(MODEL_CELL)].map(([, letter, style]) => cellWriter(letter, style)),
    tail: xml.slice(model.index + model[0].length),
  };
}

/**
 * Writes the workbook of `sheet` to `file`, with `rowCount` rows streamed in under the sheet's
 * header. exceljs would keep every cell in memory, and its own streaming writer needs Node.
 */
export async function openRowWriter(file: OutputFile, sheet: Worksheet, rowCount: number) {
  const { path, otherParts, head, cells, tail } = await takeApart(sheet, rowCount);
  const zipped: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    zipped.push(bytes);
  });
  const addPart = (name: string) => {
    const part = new ZipDeflate(name, QUICK);
    zip.add(part);
    return part;
  };
  for (const [name, bytes] of Object.entries(otherParts)) addPart(name).push(bytes, true);

  const sheetPart = addPart(path);
  async function write(xml: string, isLast = false): Promise<void> {
    sheetPart.push(strToU8(xml), isLast);
    if (isLast) zip.end();
    for (const bytes of zipped.splice(0)) await file.write(bytes);
  }

  let rowNumber = 1;
  function rowXml(values: CellValue[]): string {
    const number = String(++rowNumber);
    let xml = `<row r="${number}">`;
    cells.forEach((cellXml, index) => (xml += cellXml(number, values[index] ?? null)));
    return `${xml}</row>`;
  }

  await write(head);
  return {
    addRows: (rows: CellValue[][]) => write(rows.map(rowXml).join("")),
    finish: () => write(tail, true),
  };
}
