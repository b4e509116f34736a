import { describe, expect, it } from 'vitest';
import {
  getPatternIndexKeys,
  getVinIndexKey,
  matchVinPatterns,
  matchVinStyleIds,
  normalizePatternKey,
} from '.';

const VIN = '1FTFW1EF5FFA00417';

function listMatchingKeys(keys: string[], vin = VIN) {
  return matchVinPatterns(
    vin,
    keys.map((key) => ({ key })),
  ).map(({ key }) => key);
}

describe('normalizePatternKey', () => {
  it.each([
    ['keeps a plain key', '1FTFW1EFFF', '1FTFW1EFFF'],
    ['upper-cases and removes spaces', ' 1ftfw1ef ff ', '1FTFW1EFFF'],
    ['sorts a set and removes repeats', '1FT[FEF]W1EFF*', '1FT[EF]W1EFF*'],
    ['expands a range without I', '1FT[G-K]W1EFF*', '1FT[GHJK]W1EFF*'],
    ['writes a set of one as a character', '1FT[F]W1EFF*', '1FTFW1EFF*'],
    ['writes the full set as a wildcard', '1FT[0-9A-Z]W1EFF*', '1FT*W1EFF*'],
    ['accepts an empty plant set', '1FT*W1**F[]', '1FT*W1**F[]'],
  ])('%s', (_, text, expected) => {
    expect(normalizePatternKey(text)).toBe(expected);
  });

  it.each([
    ['an empty text', ''],
    ['nine positions', '1FTFW1EFF'],
    ['a whole VIN', VIN],
    ['the letter O', '1FTFO1EFFF'],
    ['the letter O in a set', '1FT[FO]W1EFFF'],
    ['an unclosed set', '1FT[W1EFFF'],
    ['a descending range', '1FT[K-G]W1EFFF'],
    ['an empty set before the plant', '1FT[]W1EFFF'],
    ['wildcards that span most of the index', '**********'],
  ])('rejects %s', (_, text) => {
    expect(normalizePatternKey(text)).toBeNull();
  });
});

describe('index keys', () => {
  it('takes positions 1-3 and 10 of a VIN', () => {
    expect(getVinIndexKey('2HGFG1B89BH500110')).toBe('2HGB');
  });

  it('gives a pattern one index key for each combination of its sets', () => {
    expect(getPatternIndexKeys('[12]HG[EF]G1B8[AB]*')).toEqual(['1HGA', '1HGB', '2HGA', '2HGB']);
  });
});

describe('matchVinPatterns', () => {
  it.each(['1FTFW1EFFF', '[123]FT[EF]W1EFF[FK]', '1FT*W1**F*'])('matches %s', (key) => {
    expect(listMatchingKeys([key])).toEqual([key]);
  });

  it.each([
    ['another year', '1FTFW1EFG*'],
    ['a character that only a later position holds', '1FT[AB]W1EFF*'],
  ])('does not match %s', (_, key) => {
    expect(listMatchingKeys([key])).toEqual([]);
  });

  it('matches a pattern of another plant when no pattern has the plant', () => {
    expect(listMatchingKeys(['1FTFW1EFFK'])).toEqual(['1FTFW1EFFK']);
  });

  it('prefers a pattern that has the plant', () => {
    expect(listMatchingKeys(['1FTFW1EFFK', '1FTFW1EFFF'])).toEqual(['1FTFW1EFFF']);
  });

  it('uses a fallback pattern when no other matches', () => {
    expect(listMatchingKeys(['1FT*W1**F[]', '1FT*W1EGF*'])).toEqual(['1FT*W1**F[]']);
  });

  it('ignores a fallback pattern when another matches', () => {
    expect(listMatchingKeys(['1FT*W1**F[]', '1FT*W1EFF*'])).toEqual(['1FT*W1EFF*']);
  });

  it('matches nothing for a partial VIN', () => {
    expect(listMatchingKeys(['1FT*W1**F*'], '1FTFW1')).toEqual([]);
  });

  it('lists a style of several matching patterns once', () => {
    const patterns = [
      { key: '1FT*W1EFF*', styleIds: ['xl', 'xlt'] },
      { key: '1FTFW1E*F*', styleIds: ['xlt', 'lariat'] },
    ];
    expect(matchVinStyleIds(VIN, patterns)).toEqual(['xl', 'xlt', 'lariat']);
  });
});
