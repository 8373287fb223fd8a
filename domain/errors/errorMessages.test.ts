import { DomainError } from './DomainError';
import { errorMessages, getErrorMessage, type ErrorCode } from './errorMessages';

/** One sentence gives both the cause and the next step, or the schema supplies the text. */
const SINGLE_SENTENCE_CODES = [
  'importDateOrderMissing',
  'importNameColumnMissing',
  'invalidInput',
  'organizationNameMismatch',
  'periodIncomplete',
  'privacyRequestNotFound',
  'recentSignInRequired',
  'swapWithSelf',
  'venueHasOpenShifts',
  'venueHasOpenTables',
];

const ANY_PARAMETERS = new Proxy({}, { get: () => 2 });

describe('getErrorMessage', () => {
  it('follows the cause of a refusal with a second sentence for the next step', () => {
    const singleSentenceCodes = (Object.keys(errorMessages) as ErrorCode[]).filter(
      (code) => !/[.?] \S/.test(getErrorMessage(new DomainError(code, code, ANY_PARAMETERS))),
    );

    expect(singleSentenceCodes.sort()).toEqual(SINGLE_SENTENCE_CODES);
  });

  it('shows no technical message of an unexpected error', () => {
    expect(getErrorMessage(new TypeError('seatNo is undefined'))).toBe(errorMessages.internal);
  });
});
