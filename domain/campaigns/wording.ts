import { DomainError } from '../errors/DomainError';
import { getSearchWords } from '../text/normalize';

/** Each row refuses any of its first words followed by any of its second words. */
const REFUSED_WORD_PAIRS: [firstWords: string, secondWords: string][] = [
  ['cash cashes cashed cashing', 'out'],
  ['cash money rake', 'back'],
  ['cash', 'bonus bonuses prize rebate reward voucher'],
  [
    'free bonus promo promotional comp complimentary',
    'bet wager chip play spin credit cash money buyin',
  ],
  ['wager wagering bet betting gaming gambling casino play playing table', 'credit voucher'],
  ['match matched', 'bet play'],
  ['deposit reload', 'bonus bonuses match'],
  ['redeem redeemed redeemable', 'forcash'],
];

/** Without separators, so that `cash out`, `cash-out` and `cashout` are one phrase. */
const REFUSED_PHRASES = new Set(
  REFUSED_WORD_PAIRS.flatMap(([firstWords, secondWords]) =>
    firstWords
      .split(' ')
      .flatMap((firstWord) => secondWords.split(' ').map((secondWord) => firstWord + secondWord)),
  ).flatMap((phrase) => [phrase, `${phrase}s`]),
);

const MAX_PHRASE_WORD_COUNT = 3;

/** A phrase does not continue over punctuation: `Bring cash, out front` is acceptable. */
const CLAUSE_SEPARATOR = /[.,;:!?]\s/;

/** `cash` names a kind of poker game here, as in `free cash game lessons`. */
const CASH_GAME_PATTERN = /\bcash[\s-]+(game|table)s?\b/gi;

function findPhraseInWords(words: string[]): string | undefined {
  for (let startIndex = 0; startIndex < words.length; startIndex += 1) {
    for (let wordCount = 1; wordCount <= MAX_PHRASE_WORD_COUNT; wordCount += 1) {
      const phraseWords = words.slice(startIndex, startIndex + wordCount);
      if (REFUSED_PHRASES.has(phraseWords.join(''))) return phraseWords.join(' ');
    }
  }
  return undefined;
}

/** The first phrase in `text` that implies cash-out or wagering credit, in lowercase. */
export function findRefusedPhrase(text: string): string | undefined {
  return text
    .replace(CASH_GAME_PATTERN, '$1')
    .split(CLAUSE_SEPARATOR)
    .map((clause) => findPhraseInWords(getSearchWords(clause)))
    .find((phrase) => phrase !== undefined);
}

export function checkWording(text: string): DomainError | null {
  const phrase = findRefusedPhrase(text);
  return phrase === undefined
    ? null
    : new DomainError('campaignWordingRefused', `text contains phrase "${phrase}"`, { phrase });
}

export function checkCampaignWording(campaign: {
  title: string;
  message: string;
}): DomainError | null {
  return checkWording(campaign.title) ?? checkWording(campaign.message);
}
