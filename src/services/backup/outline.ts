import { TokenType, type ParsedTokenInfo } from "@streamparser/json";
import type { ListName } from "@/database/queries/backupTables";
import { BACKUP_LIMITS, BACKUP_PARTS, isList, type BackupPart } from "./format";
import { badFile, badPart, pastLimit } from "./problems";

/** Follows a file's tokens, to know where the parser is and to stop it at the limits. */
export function followOutline() {
  const parts = new Set<BackupPart>();
  let part: BackupPart | undefined;
  let previous: TokenType | undefined;
  let depth = 0;
  let recordStart = 0;
  let unfinishedBytes = 0;

  function takeTopLevel({ token, value }: ParsedTokenInfo): void {
    if (previous !== TokenType.COLON) {
      if (token === TokenType.STRING) part = BACKUP_PARTS.find((known) => known === value);
    } else if (isList(part) && token !== TokenType.LEFT_BRACKET) {
      part = undefined;
    } else if (part) {
      if (parts.has(part)) throw badPart("partRepeated", part);
      parts.add(part);
    }
  }

  return {
    /** The parts of a backup that have begun so far. */
    parts,

    resemblesBackup: (): boolean => part !== undefined || parts.size > 0,

    takeToken(parsed: ParsedTokenInfo): void {
      const { token, offset } = parsed;
      if (depth === 0 && token !== TokenType.LEFT_BRACE) throw badFile("foreign");
      if (depth === 1) takeTopLevel(parsed);
      if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) depth++;
      else if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) depth--;

      if (depth > BACKUP_LIMITS.nesting) throw pastLimit("nesting");
      if (offset - recordStart > BACKUP_LIMITS.recordBytes) throw pastLimit("recordBytes");
      // A header value is one record, and a list has one for each item.
      if (depth <= (part && !isList(part) ? 1 : 2)) {
        recordStart = offset;
        unfinishedBytes = 0;
      }
      previous = token;
    },

    /** Call it before the parser gets the bytes: a text that never ends gives no token. */
    expectBytes(count: number): void {
      if (depth > 0 && unfinishedBytes > BACKUP_LIMITS.recordBytes) throw pastLimit("recordBytes");
      unfinishedBytes += count;
    },

    /** The list whose next record is about to begin, if that is where the parser stands. */
    listAwaitingRecord: (): ListName | null =>
      depth === 2 && previous === TokenType.COMMA && isList(part) ? part : null,
  };
}
