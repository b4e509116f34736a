import { VIN_LENGTH } from './alphabet';

/** A whole word, or whole neighbouring words, about as long as a VIN. Never a part of a word. */
export interface ScanReading {
  text: string;
  isJoined: boolean;
}

/** A word this much longer or shorter than a VIN can be a misread one. */
const LENGTH_TOLERANCE = 2;

/** A "VIN" label or a barcode's import mark, directly before 17 characters. */
const VIN_PREFIX = new RegExp(`^(VIN|I)(?=.{${VIN_LENGTH}}$)`);

/** Spaces, asterisks and hyphens can split a VIN. Any other punctuation, or a line break, ends it. */
const PHRASE_REGEX = /[A-Z0-9]+([ \t\u00a0*-]+[A-Z0-9]+)*/g;

/** A sticker's own words, weights, pressures and tire sizes, which are never part of a split VIN. */
const STICKER_WORD =
  /^(\d*(LBS?|KG|KPA|PSI)|G[AV]WR?\d*|\d*R1[3-9]|VIN|MFD|DATE|TYPE|TIRES?|RIMS?|COLD|REAR|[A-Z]*[AEU][A-Z]*[IO][A-Z]*|[A-Z]+[IO][A-Z]+)$/;

function listJoinedWords(words: readonly string[], startIndex: number): ScanReading[] {
  let text = '';
  for (const word of words.slice(startIndex, startIndex + VIN_LENGTH)) {
    if (STICKER_WORD.test(word)) break;
    text += word;
    if (text.length === VIN_LENGTH && text !== word) return [{ text, isJoined: true }];
  }
  return [];
}

function listPhraseReadings(phrase: string): ScanReading[] {
  const words = phrase.split(/[^A-Z0-9]+/).map((word) => word.replace(VIN_PREFIX, ''));
  return words.flatMap((word, index) => {
    const isVinSized = Math.abs(word.length - VIN_LENGTH) <= LENGTH_TOLERANCE;
    return [
      ...(isVinSized ? [{ text: word, isJoined: false }] : []),
      ...listJoinedWords(words, index),
    ];
  });
}

export function listScanReadings(text: string): ScanReading[] {
  return (text.toUpperCase().match(PHRASE_REGEX) ?? []).flatMap(listPhraseReadings);
}
