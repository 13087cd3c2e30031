const TRAILING_SEPARATOR = /[\s，。；！？、]$/;

/** Return the comment after a phrase's chip is pressed. A phrase replaces another phrase, but never typed text. */
export function applyPhrase(
  comment: string,
  phrase: string,
  { phrases, separator }: { phrases: string[]; separator: string },
): string {
  if (comment === phrase) {
    return '';
  }
  if (comment === '' || phrases.includes(comment)) {
    return phrase;
  }
  return comment + (TRAILING_SEPARATOR.test(comment) ? '' : separator) + phrase;
}
