const MINUS_SIGN = '\u2212';
const integerFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });

function getSign(value: number): string {
  if (value === 0) return '';
  return value > 0 ? '+' : MINUS_SIGN;
}

/** "70,000" */
export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** "$18,300" or "−$1,000" */
export function formatDollars(amount: number): string {
  return `${amount < 0 ? MINUS_SIGN : ''}$${formatInteger(Math.abs(amount))}`;
}

/** "+$200", "−$1,000" or "$0" */
export function formatSignedDollars(amount: number): string {
  return `${getSign(amount)}${formatDollars(Math.abs(amount))}`;
}

/** "+2%", "−1.5%" or "0%" */
export function formatSignedPercent(percent: number, maxFractionDigits = 1): string {
  const rounded = Number(percent.toFixed(maxFractionDigits));
  return `${getSign(rounded)}${Math.abs(rounded)}%`;
}

/** "70,000 mi" */
export function formatMiles(miles: number): string {
  return `${formatInteger(miles)} mi`;
}

/** "1 style" or "1,204 styles" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
