import { describe, expect, it } from 'vitest';
import { computeCheckDigit, findVinCandidates } from '.';

const VIN = '2HGFG1B89BH500110';
const OTHER_VIN = 'JHLRD778X4C055501';

function setCheckDigit(text: string) {
  return text.slice(0, 8) + computeCheckDigit(text) + text.slice(9);
}

describe('findVinCandidates', () => {
  it.each([
    ['after an import mark', `I${OTHER_VIN}`, OTHER_VIN],
    ['with O and I for 0 and 1', 'PASSENGER CAR V.I.N. 2HGFG1B89BH5OOI1O', VIN],
    ['between asterisks', `*${VIN}*`, VIN],
    ['split by spaces', 'GVWR 3671 LBS 2HG FG1B8 9 BH 500110 PASSENGER CAR', VIN],
    ['split by asterisks', '2HGFG1B8*9*BH500110', VIN],
    ['joined to its label', `VIN${VIN}`, VIN],
    ['among the fields of a barcode', `${VIN},FG1B8,2011,NH700M`, VIN],
    ['in a web address', `https://example.com/?vin=${VIN.toLowerCase()}&source=qr`, VIN],
    ['once when it is repeated', `${VIN}\n${VIN}`, VIN],
  ])('finds a VIN %s', (_, text, expected) => {
    expect(findVinCandidates(text)).toEqual({ vins: [expected], nearMiss: null });
  });

  it('lists several VINs in reading order', () => {
    expect(findVinCandidates(`${OTHER_VIN}\n${VIN}`).vins).toEqual([OTHER_VIN, VIN]);
  });

  it.each([
    ['no text', ''],
    [
      "a sticker's other words",
      'THIS VEHICLE CONFORMS TO ALL APPLICABLE FEDERAL MOTOR VEHICLE SAFETY STANDARDS GVWR 3671LBS GAWR F 1973LBS',
    ],
    ['digits that pass the check digit', '11111111111111111'],
    ['an unknown manufacturer code', setCheckDigit('0XXFG1B80BH500110')],
  ])('finds nothing in %s', (_, text) => {
    expect(findVinCandidates(text)).toEqual({ vins: [], nearMiss: null });
  });

  it('does not cut a VIN out of a longer word', () => {
    expect(findVinCandidates(`77${VIN}4410`).vins).toEqual([]);
  });

  it('does not join words across lines', () => {
    expect(findVinCandidates('2HGFG1B89\nBH500110').vins).toEqual([]);
  });

  it('does not join a weight to other words', () => {
    const text = setCheckDigit('1FTFW1EF0FLBS3671');
    expect(findVinCandidates(`${text.slice(0, 10)} LBS 3671`).vins).toEqual([]);
  });

  it.each([
    ['its only repair', 'ZHGFG1B89BH500110', VIN],
    ['a VIN with a stray character removed', `${VIN}7`, VIN],
    ['a VIN that lacks a character', VIN.slice(0, 16), VIN.slice(0, 16)],
    ['a European VIN without a check digit', 'WVGZZZ5NZEW000417', 'WVGZZZ5NZEW000417'],
  ])('offers %s as a near miss', (_, text, nearMiss) => {
    expect(findVinCandidates(text)).toEqual({ vins: [], nearMiss });
  });
});

describe('a character that was read twice', () => {
  it('is offered with one reading removed', () => {
    expect(findVinCandidates('2HGFG1B89BHS500110')).toEqual({
      vins: [],
      nearMiss: '2HGFG1B89BH500110',
    });
  });

  it('is offered as read when two repairs pass the check digit', () => {
    expect(findVinCandidates('1FAFP55S572G107866').nearMiss).toBe('1FAFP55S572G107866');
  });
});
