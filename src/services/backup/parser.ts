import { JSONParser } from "@streamparser/json";
import { LIST_NAMES } from "@/database/queries/backupTables";
import { WordedError } from "@/i18n/wording";
import { BACKUP_LIMITS, HEADER_KEYS, type BackupPart } from "./format";
import { followOutline } from "./outline";
import { badFile } from "./problems";

const NEWLINE = 0x0a;
const PATHS = [...HEADER_KEYS.map((key) => `$.${key}`), ...LIST_NAMES.map((list) => `$.${list}.*`)];

/** The records in these bytes, if they hold only whole ones, each followed by a comma. */
function wholeRecords(bytes: Uint8Array): unknown[] | null {
  try {
    const text = new TextDecoder("utf-8", { fatal: true }).decode(bytes);
    return (JSON.parse(`[${text}null]`) as unknown[]).slice(0, -1);
  } catch {
    return null;
  }
}

/** Takes a file in chunks, and hands over each header value and each record as it completes. */
export function backupParser(take: (part: BackupPart, value: unknown) => void) {
  const outline = followOutline();
  // Without a string buffer the parser drops U+FEFF from the middle of a note.
  const stringBufferSize = BACKUP_LIMITS.recordBytes;
  const json = new JSONParser({ paths: PATHS, keepStack: false, stringBufferSize });
  json.onToken = outline.takeToken;
  json.onValue = ({ value, key, stack }) => take((stack[1]?.key ?? key) as BackupPart, value);

  const unreadable = (cause: "damaged" | "cutOff") =>
    badFile(outline.resemblesBackup() ? cause : "foreign");

  function stream(bytes: Uint8Array): void {
    outline.expectBytes(bytes.length);
    try {
      json.write(bytes);
    } catch (error) {
      throw error instanceof WordedError ? error : unreadable("damaged");
    }
  }

  return {
    // An export has a record on each line, and the engine parses those far quicker than JS can.
    write(chunk: Uint8Array): void {
      const linesStart = chunk.indexOf(NEWLINE) + 1;
      const linesEnd = chunk.lastIndexOf(NEWLINE) + 1;
      const lines = chunk.subarray(linesStart, linesEnd);

      stream(chunk.subarray(0, linesStart));
      const list = outline.listAwaitingRecord();
      const records = list && wholeRecords(lines);
      if (records) for (const record of records) take(list, record);
      else stream(lines);
      stream(chunk.subarray(linesEnd));
    },

    /** Returns the parts that the file held. */
    end(): ReadonlySet<BackupPart> {
      if (!json.isEnded) throw unreadable("cutOff");
      return outline.parts;
    },
  };
}
