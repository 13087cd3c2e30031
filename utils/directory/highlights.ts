import type { PersonResponse } from '@/services/api/generated';

import { countMatchedLetters, type SearchTerm } from './search';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Split `text` around the first occurrence of each term. */
export function highlightText(text: string, terms: SearchTerm[]): TextSegment[] {
  let segments = [{ text, isMatch: false }];
  for (const term of terms) {
    segments = segments.flatMap((segment) => (segment.isMatch ? [segment] : splitAtMatch(segment.text, term)));
  }
  return segments.filter((segment) => segment.text !== '');
}

/** Mark the characters of the name, and the letters of its pinyin, that the terms match. Null without such a match. */
export function highlightPinyin(
  { name, namePinyin }: Pick<PersonResponse, 'name' | 'namePinyin'>,
  terms: SearchTerm[],
): { name: TextSegment[]; pinyin: TextSegment[] } | null {
  const countsByTerm = terms.map(({ pinyinPattern }) =>
    pinyinPattern ? countMatchedLetters(namePinyin, pinyinPattern) : [],
  );
  const getLetterCount = (index: number): number => Math.max(0, ...countsByTerm.map((counts) => counts[index] ?? 0));
  const nameSegments = [...name].map((character, index) => ({ text: character, isMatch: getLetterCount(index) > 0 }));
  if (!hasMatch(nameSegments)) {
    return null;
  }

  const surnameLength = namePinyin.length > 3 ? 2 : 1;
  const pinyinSegments = namePinyin.flatMap((syllable, index) => {
    const text = index === 0 || index === surnameLength ? capitalizeWord(syllable) : syllable;
    return [
      { text: index === surnameLength ? ' ' : '', isMatch: false },
      { text: text.slice(0, getLetterCount(index)), isMatch: true },
      { text: text.slice(getLetterCount(index)), isMatch: false },
    ];
  });
  return { name: nameSegments, pinyin: pinyinSegments.filter((segment) => segment.text !== '') };
}

export function hasMatch(segments: TextSegment[]): boolean {
  return segments.some((segment) => segment.isMatch);
}

function splitAtMatch(text: string, term: SearchTerm): TextSegment[] {
  // A displayed number has separators between the digits of the term.
  const matchedText = /^\d+$/.test(term.text) ? text.match([...term.text].join('[\\s()-]*'))?.[0] : term.text;
  const start = matchedText ? text.toLowerCase().indexOf(matchedText) : -1;
  if (!matchedText || start === -1) {
    return [{ text, isMatch: false }];
  }
  const end = start + matchedText.length;
  return [
    { text: text.slice(0, start), isMatch: false },
    { text: text.slice(start, end), isMatch: true },
    { text: text.slice(end), isMatch: false },
  ];
}

function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}
