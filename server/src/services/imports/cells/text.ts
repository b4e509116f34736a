import { CellError } from '../reading/errors';

/** `="007"` and `'=text` are how spreadsheets, and this server's exports, mark a cell as text. */
const TEXT_FORMULA = /^="(.*)"$/s;
const ESCAPED_FORMULA = /^'(?=[=+\-@\uff1d\uff0b\uff0d\uff20])/;

/** Printable ASCII with single spaces, which needs no normalization. */
const PLAIN_WORDS = /^[!-~]+( [!-~]+)*$/;

const FLAG_SPELLINGS = new Map([
  ...['yes', 'y', 'true', 't', '1', 'x'].map((text) => [text, true] as const),
  ...['no', 'n', 'false', 'f', '0', ''].map((text) => [text, false] as const),
]);

export function cleanCellText(rawText: string): string {
  const text = rawText.trim();
  if (text.startsWith('=')) return text.replace(TEXT_FORMULA, '$1').trim();
  return text.startsWith("'") ? text.replace(ESCAPED_FORMULA, '') : text;
}

export function createTextParser(maxLength: number): (text: string) => string {
  return (rawText) => {
    const text = PLAIN_WORDS.test(rawText) ? rawText : rawText.replace(/\s+/g, ' ').normalize();
    if (text === '' || text.length > maxLength) {
      throw new CellError(text, `is longer than ${maxLength} characters.`);
    }
    if (/[\p{Control}\ufffd]/u.test(text)) {
      throw new CellError(text, 'has an unreadable character. Save the file as CSV UTF-8.');
    }
    return text;
  };
}

/** An id or a code has one letter case, so that two spellings cannot make two rows. */
export function createCodeParser(
  maxLength: number,
  letterCase: 'lower' | 'upper',
): (text: string) => string {
  return (text) => {
    if (!/^[a-z0-9][\w.+/:#-]*$/i.test(text) || text.length > maxLength) {
      throw new CellError(text, `must be up to ${maxLength} letters, digits and . _ - + / : #.`);
    }
    if (/^\d(\.\d+)?e\+\d+$/i.test(text)) {
      throw new CellError(text, 'was rounded by a spreadsheet. Format the column as text.');
    }
    return letterCase === 'lower' ? text.toLowerCase() : text.toUpperCase();
  };
}

/** An empty cell is false. */
export function parseFlag(text: string): boolean {
  const flag = FLAG_SPELLINGS.get(text.toLowerCase());
  if (flag === undefined) throw new CellError(text, 'is neither yes nor no.');
  return flag;
}

/** @param choices Pairs of a spelling, in any letter case, and its value. */
export function createChoiceParser(
  choices: readonly (readonly [string, string])[],
  description: string,
): (text: string) => string {
  const values = new Map(choices.map(([spelling, value]) => [spelling.toLowerCase(), value]));
  return (text) => {
    const value = values.get(text.toLowerCase());
    if (value === undefined) throw new CellError(text, `is not ${description}.`);
    return value;
  };
}

export function allowEmpty<Value, Fallback>(
  parse: (text: string) => Value,
  fallback: Fallback,
): (text: string) => Value | Fallback {
  return (text) => (text === '' ? fallback : parse(text));
}
