/** Adds zero-width spaces, so that a long address wraps at its at sign and not within a word. */
export function insertEmailBreaks(email: string): string {
  return email.replace(/@|\.(?=.*@)/g, '\u200B$&');
}
