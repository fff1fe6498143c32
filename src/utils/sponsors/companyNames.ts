/** Mirrors the server's `company_names.py`. Both are tested against the same vectors. */

export const LEGAL_SUFFIXES = ['ltd', 'limited', 'plc', 'llp'];

const PLAIN_TEXT = /^[a-z0-9 ]*$/;
const DOT_BEFORE_SUFFIX = new RegExp(`\\.(?=(?:${LEGAL_SUFFIXES.join('|')})\\b)`, 'g');
const INTRA_WORD_PUNCTUATION = /[.'`´‘’ʼ]/g;
const COMBINING_MARK = /[\u0300-\u036f]/g;
const UNDECOMPOSABLE_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ß: 'ss', æ: 'ae', œ: 'oe' };
const UNDECOMPOSABLE_LETTER = new RegExp(`[${Object.keys(UNDECOMPOSABLE_LETTERS).join('')}]`, 'g');
const WORD = /[\p{L}\p{N}]+/gu;

/** The lower-case, unaccented words of `text`, with "&" as "and". */
export function splitWords(text: string): string[] {
  const lowerCaseText = text.toLowerCase();
  // Most names need none of the substitutions, which would dominate indexing the register.
  if (PLAIN_TEXT.test(lowerCaseText)) return lowerCaseText.split(' ').filter(Boolean);
  const foldedText = lowerCaseText
    .replace(DOT_BEFORE_SUFFIX, ' ')
    .replace(INTRA_WORD_PUNCTUATION, '')
    .normalize('NFKD')
    .replace(COMBINING_MARK, '')
    .toLowerCase()
    .replace(UNDECOMPOSABLE_LETTER, (letter) => UNDECOMPOSABLE_LETTERS[letter] ?? letter)
    .replaceAll('&', ' and ');
  return foldedText.match(WORD) ?? [];
}

export function splitCompanyName(name: string): string[] {
  return splitWords(name).filter((word) => !LEGAL_SUFFIXES.includes(word));
}

/** Whether at most one deletion, insertion, substitution or transposition turns `first` into `second`. */
export function isWithinOneEdit(first: string, second: string): boolean {
  if (Math.abs(first.length - second.length) > 1) return false;
  let index = 0;
  while (index < first.length && first[index] === second[index]) index += 1;
  if (first.length > second.length) return first.slice(index + 1) === second.slice(index);
  if (first.length < second.length) return first.slice(index) === second.slice(index + 1);
  const isTransposed = first[index] === second[index + 1] && first[index + 1] === second[index];
  const tailIndex = index + (isTransposed ? 2 : 1);
  return first.slice(tailIndex) === second.slice(tailIndex);
}
