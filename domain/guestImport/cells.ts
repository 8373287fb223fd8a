import { normalizeMultilineText } from '../text/normalize';

import type { ImportRow } from './types';

/** What exports write for a missing value. */
const PLACEHOLDER = /^([\p{Pd}?]+|#?n\/a|null|none|nan|unknown|\\N|0000-00-00)$/iu;

/** U+FFFD and C1 controls, which decoding leaves for bytes that the encoding lacks. */
const UNDECODED_CHARACTER = /[\uFFFD\u0080-\u009F]/;
/** UTF-8 read as a Western encoding, such as `Ã©` for `é`. */
const MISREAD_UTF8 = /[ÂÃÄÅÐÑ][\u00A1-\u00BF€‚ƒ„…†‡ˆ‰Š‹Œ˜™š›œŸ]|â€|ï»¿|√\S/;
/** No name has these. They are letters of another encoding, or the `?` saved for a lost letter. */
const NON_NAME_SYMBOL = /[?¡-©¬®-³µ¶¸¹¼-¿×÷ƒ†‡‰ˆ˜‚‹›]/;

/** Removes the quoting that keeps a spreadsheet from reading text as a number: `="0042"`, `'0042`. */
export function unwrapCell(cell = ''): string {
  return normalizeMultilineText(cell).replace(/^=?"([^"]*)"$|^'(?=[\d+])/, '$1');
}

/** For a field other than a name, since `Null` and `Nan` are names. */
export function readOptionalCell(cell = ''): string {
  const text = unwrapCell(cell);
  return PLACEHOLDER.test(text) ? '' : text;
}

/** True if the row shows the signs of text decoded in the wrong encoding. */
export function hasGarbledText({ cells }: ImportRow): boolean {
  const text = Object.values(cells).join(' ');
  const names = [cells.firstName, cells.lastName, cells.fullName].join(' ');
  return UNDECODED_CHARACTER.test(text) || MISREAD_UTF8.test(text) || NON_NAME_SYMBOL.test(names);
}
