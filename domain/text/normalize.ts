/** Control characters, unpaired surrogates, and the invisible marks that pasted text carries. */
const INVISIBLE_CHARACTERS = /(?![\t\n\r])[\p{Cc}\p{Cs}\u200B\u200E\u200F\u202A-\u202E\uFEFF]/gu;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};

export function normalizeMultilineText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(/\r\n?/g, '\n').normalize('NFC').trim();
}

export function normalizeText(text: string): string {
  return normalizeMultilineText(text).replace(/\s+/g, ' ');
}

/** Splits `text` into lowercase words without accents or punctuation. `O’Brien` is one word. */
export function getSearchWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’‘`ʼ]/gu, '')
    .replace(/\p{L}/gu, (letter) => BASE_LETTERS[letter] ?? letter)
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word !== '');
}

/** True if every word of `query` starts some word of `text`. */
export function matchesWordPrefixes(text: string, query: string): boolean {
  const words = getSearchWords(text);
  return getSearchWords(query).every((term) => words.some((word) => word.startsWith(term)));
}
