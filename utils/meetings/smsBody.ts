const ENDS_WITH_PUNCTUATION = /[。！？；，….!?;,][”’"')）]*$/;

/** Trim `body` and end its last sentence, because the reply hint follows it directly. An empty body stays empty. */
export function normalizeSmsBody(body: string): string {
  const text = body.trim();
  return text === '' || ENDS_WITH_PUNCTUATION.test(text) ? text : `${text}。`;
}
