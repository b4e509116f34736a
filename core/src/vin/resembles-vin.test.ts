import { describe, expect, it } from 'vitest';
import { isUnambiguousVin, resemblesVin } from '.';

describe('resemblesVin', () => {
  it.each(['2HGFG1B89BH500110', 'jtdkb20ux77600401', 'WVGZZZ5NZEW000417'])(
    'accepts %s at every keystroke from its manufacturer code on',
    (vin) => {
      const prefixes = Array.from({ length: 15 }, (_, index) => vin.slice(0, index + 3));
      expect(prefixes.filter((prefix) => !resemblesVin(prefix))).toEqual([]);
    },
  );

  it.each([
    ['a label', 'VIN: 2HGFG'],
    ['spaces and hyphens', '2hg fg1b8-9-bh 500'],
    ['I and O for digits', '2HGFG1B89BH5OOI1O'],
    ['an unknown manufacturer', 'ZZZZZZZZZZZ123456'],
    ['one character too many', '2HGFG1B89BH500110A'],
    ['the length of a VIN before 1981', '124379N600001'],
  ])('accepts %s', (_, text) => {
    expect(resemblesVin(text)).toBe(true);
  });

  it.each([
    '',
    'silverado2500hd',
    '2015 ford f150 xlt',
    '2019 silverado 1500',
    '19 camry',
    'toyotalandcruiser',
    'lexusrx',
    'defender 90 2020',
  ])('rejects "%s"', (text) => {
    expect(resemblesVin(text)).toBe(false);
  });
});

describe('isUnambiguousVin', () => {
  it('accepts a whole VIN whose groups are also model names', () => {
    expect(isUnambiguousVin('1FT EW1EF 4 FF A00001')).toBe(true);
  });

  it('rejects a vehicle name of 17 VIN characters', () => {
    expect(isUnambiguousVin('ram 1500 slt 4x4 2019')).toBe(false);
  });
});
