/** Replaces each run of whitespace and control characters with one space, and trims the ends. */
export function toSingleLine(text: string): string {
  return text.replace(/[\s\p{Control}]+/gu, ' ').trim();
}
