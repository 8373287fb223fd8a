/** Adds zero-width spaces, so that a long address wraps between its parts and not within one. */
export function insertEmailBreaks(email: string): string {
  return email.replace(/@|\.(?=.*@)/g, '\u200B$&');
}
