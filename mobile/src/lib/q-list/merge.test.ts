import fc from 'fast-check';
import { expect, it } from 'vitest';
import { mergeNotes } from './merge';

it.each([
  ['only a local edit', 'a', 'b', 'a', 'b'],
  ['only a remote edit', 'a', 'a', 'c', 'c'],
  ['the same edit', 'a', 'b', 'b', 'b'],
  ['two added lines', 'a', 'a\nb', 'a\nc', 'a\nc\nb'],
  ['two edits of one line', 'Bid 9', 'Bid 8', 'Bid 7', 'Bid 7\nBid 8'],
  ['a cleared note and an added line', 'a', '', 'a\nc', 'c'],
])('merges %s', (_name, base, local, remote, expected) => {
  expect(mergeNotes(base, local, remote)).toBe(expected);
});

it('keeps every line that either side wrote', () => {
  const lines = fc.array(fc.constantFrom('a', 'b', 'c', 'd', 'e'), { maxLength: 4 });
  fc.assert(
    fc.property(lines, lines, lines, (base, local, remote) => {
      const merged = mergeNotes(base.join('\n'), local.join('\n'), remote.join('\n'));
      const writtenLines = [...local, ...remote].filter((line) => !base.includes(line));
      expect(merged.split('\n')).toEqual(expect.arrayContaining(writtenLines));
    }),
  );
});
