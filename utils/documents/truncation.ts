/** Replace the middle of `text` with an ellipsis, so that it has at most `maxLength` code points. */
export function truncateMiddle(text: string, maxLength: number): string {
  const characters = [...text];
  if (characters.length <= maxLength) {
    return text;
  }
  const suffixLength = Math.floor(maxLength / 2);
  const prefixLength = maxLength - suffixLength - 1;
  return [...characters.slice(0, prefixLength), '…', ...characters.slice(-suffixLength)].join('');
}
