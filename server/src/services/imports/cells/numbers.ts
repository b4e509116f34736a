import { formatInteger } from '@laneworth/core/format';
import { CellError } from '../reading/errors';

/** Spreadsheets write 21399.999999999996 for a computed 21400. */
const FLOATING_POINT_TOLERANCE = 1e-6;

const PLAIN_INTEGER = /^\d{1,15}$/;
const NEGATIVE_FORMS = /^[-\u2212\u2013](.*)$|^\((.*)\)$|^(.*)-$/;
const SCIENTIFIC_NOTATION = /^\d(?:[.,](\d+))?e([+-]?\d{1,3})$/i;
/** "21.400" is 21.4 in the US and 21,400 in much of Europe. */
const AMBIGUOUS_POINT = /^[1-9]\d{0,2}\.\d{3}$/;
/** Each captures the integer part, with its group separators, and the fraction. */
const DECIMAL_FORMS = [
  /^(\d+|(?=\.)|[1-9]\d{0,2}(?:[,\s'\u2019]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d+))?$/,
  /^(\d+|[1-9]\d{0,2}(?:[.\s'\u2019]\d{3})+)(?:,(\d\d?|\d{4,}))?$/,
];

interface NumberRules {
  min: number;
  max: number;
  maxDecimals?: number;
  /** Matches the unit that may precede or follow the digits. */
  unit?: RegExp;
}

function parseMagnitude(digits: string, cellText: string, max: number): number {
  const scientific = SCIENTIFIC_NOTATION.exec(digits);
  if (scientific) {
    const [, fraction = '', exponent] = scientific;
    if (fraction.length >= Number(exponent)) return Number(digits.replace(',', '.'));
    throw new CellError(cellText, 'may have lost digits. Format the column as a plain number.');
  }
  if (AMBIGUOUS_POINT.test(digits) && Number(digits.replace('.', '')) <= max) {
    throw new CellError(cellText, 'is ambiguous. If the point separates thousands, remove it.');
  }
  for (const form of DECIMAL_FORMS) {
    const [, integer, fraction = '0'] = form.exec(digits) ?? [];
    if (integer !== undefined) return Number(`${integer.replace(/\D/g, '')}.${fraction}`);
  }
  throw new CellError(cellText, 'is not a number.');
}

function parseNumber(text: string, { unit, max }: NumberRules): number {
  const signedDigits = (unit ? text.replace(unit, '') : text).replace(/^'?\+?/, '').trim();
  const negative = NEGATIVE_FORMS.exec(signedDigits);
  if (!negative) return parseMagnitude(signedDigits, text, max);
  return 0 - parseMagnitude(negative.slice(1).join('').trim(), text, max);
}

export function createNumberParser(rules: NumberRules): (text: string) => number {
  const { min, max, maxDecimals = 0 } = rules;
  const scale = 10 ** maxDecimals;
  const precision = maxDecimals === 0 ? 'a whole number' : `a multiple of ${1 / scale}`;

  return (text) => {
    const value = PLAIN_INTEGER.test(text) ? Number(text) : parseNumber(text, rules);
    if (value < 0 && min >= 0) throw new CellError(text, 'is negative.');
    if (value < min || value > max) {
      throw new CellError(text, `is not from ${formatInteger(min)} to ${formatInteger(max)}.`);
    }
    const rounded = Math.round(value * scale) / scale;
    if (Math.abs(rounded - value) > FLOATING_POINT_TOLERANCE) {
      throw new CellError(text, `is not ${precision}.`);
    }
    return rounded;
  };
}
