import { describe, expect, it } from 'vitest';
import { getYearCode, listModelYears, parseTypedVin } from '.';

const VIN = '2HGFG1B89BH500110';

describe('parseTypedVin', () => {
  it.each([
    ['lower case', '2hgfg1b89bh500110'],
    ['a label', 'VIN: 2HGFG1B89BH500110'],
    ['a dotted label', 'v.i.n. no. 2HGFG1B89BH500110'],
    ['enclosing punctuation', '“2HGFG1B89BH500110”.'],
    ['spaces and hyphens', ' 2HG FG1B8-9-BH 500110\n'],
    ['the invisible marks of pasted text', '\u202a2HGFG1B89\u00a0BH500110\u200b'],
  ])('accepts %s', (_, text) => {
    expect(parseTypedVin(text)).toEqual({ status: 'valid', vin: VIN, isCheckDigitValid: true });
  });

  it('accepts the check digit X', () => {
    expect(parseTypedVin('JTDKB20UX77600401')).toMatchObject({ isCheckDigitValid: true });
  });

  it('accepts a European VIN without a check digit, with a warning', () => {
    expect(parseTypedVin('WVGZZZ5NZEW000417')).toMatchObject({
      status: 'valid',
      isCheckDigitValid: false,
    });
  });

  it('refuses I, O and Q and suggests digits', () => {
    expect(parseTypedVin('2HGFG1B89BH5OQI10')).toMatchObject({
      status: 'forbiddenLetters',
      suggestion: VIN,
    });
  });

  it.each(['', VIN.slice(1), `${VIN}1`])('refuses the length of "%s"', (text) => {
    expect(parseTypedVin(text).status).toBe('wrongLength');
  });

  it('names an invalid character', () => {
    expect(parseTypedVin('2HGFG1B89BH50011#')).toMatchObject({
      status: 'invalidCharacter',
      character: '#',
    });
  });
});

describe('year codes', () => {
  it.each([
    [1981, 'B'],
    [2000, 'Y'],
    [2001, '1'],
    [2010, 'A'],
    [2027, 'V'],
  ])('encodes %i as %s', (year, code) => {
    expect(getYearCode(year)).toBe(code);
  });

  it('lists the year of each 30-year cycle', () => {
    expect(listModelYears(VIN, 2027)).toEqual([1981, 2011]);
  });

  it('lists no year when position 10 is not a year code', () => {
    expect(listModelYears('WBAUD910X0P300417', 2027)).toEqual([]);
  });
});
