import readExcelFile from "read-excel-file/node";

/** Opens an exported workbook with a reader that shares no code with exceljs. */
export async function readWorkbook(path) {
  const sheets = await readExcelFile(path, { trim: false });
  const [[header, ...rows], summaryRows] = sheets.map(({ data }) => data);
  return {
    sheetNames: sheets.map(({ sheet }) => sheet),
    /** One object for each row, keyed by the header. */
    sessions: rows.map((row) =>
      Object.fromEntries(header.map((name, index) => [name, row[index]])),
    ),
    summaryRows,
    /** The cell beside a label of the Summary sheet. */
    figure: (label) => summaryRows.find(([first]) => first === label)?.[1],
  };
}

export const sumOf = (sessions, column) =>
  sessions.reduce((sum, row) => sum + (row[column] ?? 0), 0);
