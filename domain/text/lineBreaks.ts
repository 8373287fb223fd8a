const SEPARATOR = ' · ';
const NO_BREAK_SPACE = '\u00A0';

/** Lets `Sat, Jan 16 · 7:00 PM` wrap only at a `·`, so that no date or time is split. */
export function preventBreaksInParts(text: string): string {
  return text
    .split(SEPARATOR)
    .map((part) => part.replace(/ /g, NO_BREAK_SPACE))
    .join(SEPARATOR);
}
