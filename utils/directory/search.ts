import type { PersonResponse } from '@/services/api/generated';
import { extractPhoneDigits } from '@/utils/phone';

import { findDepartment, type DepartmentTree } from './departmentTree';

const MOBILE_NUMBER_LENGTH = 11;

/** A person with their searchable strings, which are built once so that a keystroke only scans them. */
export interface SearchEntry {
  person: PersonResponse;
  departmentPath: string;
  /** The normalized fields, one a line, starting with the name. */
  text: string;
  pinyin: string;
}

export interface SearchTerm {
  text: string;
  /** Null unless `text` has only Latin letters. */
  pinyinPattern: RegExp | null;
}

export function buildSearchIndex(people: PersonResponse[], tree: DepartmentTree): SearchEntry[] {
  return people.map((person) => {
    const { name, title, duties, phone, officePhone } = person;
    const departmentPath = findDepartment(tree, person.departmentId)?.path ?? '';
    const text = normalizeText([name, title, departmentPath, duties, phone, removeNonDigits(officePhone)].join('\n'));
    return { person, departmentPath, text, pinyin: joinSyllables(person.namePinyin) };
  });
}

/** Split `query` into terms. A phone number is one term, however it is grouped. */
export function parseSearchTerms(query: string): SearchTerm[] {
  const text = normalizeText(query);
  const digits = removeNonDigits(text);
  // U+202A to U+202E are the invisible direction marks around a number copied from a contact list.
  if (digits !== '' && /^[\d\s()+\u202a-\u202e-]+$/.test(text)) {
    // A shorter query that starts with 86 is part of a number, not a country code.
    return [{ text: digits.length > MOBILE_NUMBER_LENGTH ? extractPhoneDigits(digits) : digits, pinyinPattern: null }];
  }
  // Pinyin keyboards separate syllables with apostrophes.
  const words = text.replaceAll('ü', 'v').match(/[^\s']+/g) ?? [];
  return words.map((word) => ({ text: word, pinyinPattern: /^[a-z]+$/.test(word) ? buildPinyinPattern(word) : null }));
}

/** Return the entries that match every term, in rank order. Names that start with the first term come first. */
export function searchPeople(index: SearchEntry[], terms: SearchTerm[]): SearchEntry[] {
  const [firstTerm] = terms;
  if (!firstTerm) {
    return index;
  }
  let matches = index;
  for (const { text, pinyinPattern } of terms) {
    matches = matches.filter((entry) => entry.text.includes(text) || pinyinPattern?.test(entry.pinyin));
  }
  const nameMatches: SearchEntry[] = [];
  const otherMatches: SearchEntry[] = [];
  for (const entry of matches) {
    (isNamePrefix(entry, firstTerm) ? nameMatches : otherMatches).push(entry);
  }
  return nameMatches.concat(otherMatches);
}

/** Return how many leading letters of each syllable `pinyinPattern` matches: [2, 1, 0] for "zhw" in 周卫东. */
export function countMatchedLetters(syllables: string[], pinyinPattern: RegExp): number[] {
  const letterCounts = syllables.map(() => 0);
  const match = pinyinPattern.exec(joinSyllables(syllables));
  if (match) {
    let syllableIndex = match.input.slice(0, match.index).split(' ').length - 1;
    letterCounts[syllableIndex] = 1;
    for (const skippedText of match.slice(1)) {
      syllableIndex += skippedText ? 1 : 0;
      letterCounts[syllableIndex] = (letterCounts[syllableIndex] ?? 0) + 1;
    }
  }
  return letterCounts;
}

/** Put a space before each syllable, so that a pattern can find where one starts: " zhou wei dong". */
function joinSyllables(syllables: string[]): string {
  return ` ${syllables.join(' ')}`;
}

/**
 * The first letter starts a syllable. Each later letter continues that syllable, or skips its remainder (the
 * captured group) and starts the next. This covers full pinyin, initials and mixtures such as "zhouwd".
 */
function buildPinyinPattern(letters: string): RegExp {
  return new RegExp(` ${[...letters].join('([a-z]* )?')}`);
}

function isNamePrefix(entry: SearchEntry, { text, pinyinPattern }: SearchTerm): boolean {
  return entry.text.startsWith(text) || (pinyinPattern !== null && entry.pinyin.search(pinyinPattern) === 0);
}

function normalizeText(text: string): string {
  return text.normalize('NFKC').toLowerCase();
}

function removeNonDigits(text: string): string {
  return text.replace(/\D/g, '');
}
