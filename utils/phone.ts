const NO_BREAK_SPACE = '\u00a0';

/** Reduce typed or pasted text to its digits, without the country code. */
export function extractPhoneDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\D/g, '')
    .replace(/^(00)?86(?=1)/, '');
}

/** Group a complete or partial mobile number as 3-4-4. The groups stay on one line. */
export function formatPhone(phone: string | null): string {
  const digits = phone ?? '';
  return [digits.slice(0, 3), digits.slice(3, 7), digits.slice(7)].filter(Boolean).join(NO_BREAK_SPACE);
}
