/** Join the non-empty parts of a secondary line: "县政府 · 副县长". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Keep a formatted date on one line. Chinese can break at any character, so its units get word joiners (U+2060). */
export function preventDateWrapping(dateText: string): string {
  return dateText.replace(/ /g, '\u00a0').replace(/[年月日]/g, '\u2060$&\u2060');
}

export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  return kilobytes < 1024 ? `${kilobytes} KB` : `${(kilobytes / 1024).toFixed(1)} MB`;
}
