// A separator, an extension mark, or any other character that follows a complete subscriber number.
const NUMBER_END_PATTERN = /[/,;、转]|(?<=\d{7})\D/;

/** Return the number to dial. `officePhone` is free text, which can also hold more numbers, an extension or a note. */
export function findFirstNumber(officePhone: string): string | undefined {
  const parts = officePhone.normalize('NFKC').split(NUMBER_END_PATTERN);
  return parts.find((part) => /\d/.test(part))?.replace(/[^\d+-]/g, '');
}
