import { groupBy } from '@laneworth/core/collections';
import { formatPatternPositions, parsePatternPositions, VIN_ALPHABET } from '@laneworth/core/vin';
import type { Attribute, AttributeRow, ExtractSchema, ModelRow } from './extract-format';
import { mergeRows } from './merge-rows';
import { DESCRIPTOR_LENGTH, hasOverlap, parsePositions } from './positions';

/** A row of vPIC's Pattern table, with lookup ids replaced by names. */
export interface PatternRow {
  keys: string;
  element: string;
  value: string;
  make: string | null;
}

type AttributeValue = [attribute: Attribute, value: string];

function convertFuel(name: string): AttributeValue[] {
  if (/Electric|Hydrogen|Fuel Cell/.test(name)) return [['fuel', 'Electric']];
  if (/Natural Gas/.test(name)) return [['fuel', 'CNG']];
  return [['fuel', name === 'Diesel' ? 'Diesel' : 'Gasoline']];
}

function convertEngineNote(note: string): AttributeValue[] {
  const values: AttributeValue[] = [];
  if (/(?<!non[- ]?)turbo/i.test(note)) values.push(['turbo', 'Yes']);
  if (/(?<!(non|mild)[- ]?)hybrid|\b[FP]?HEV\b/i.test(note)) values.push(['hybrid', 'Yes']);
  return values;
}

/** By vPIC element name. Series and Trim swap roles by manufacturer, so both become `trim`. */
const CONVERTERS: Record<string, (value: string) => AttributeValue[]> = {
  Series: (value) => [['trim', value]],
  Trim: (value) => [['trim', value]],
  'Body Class': (value) => [['body', value]],
  Doors: (value) => [['doors', value]],
  'Displacement (L)': (value) => [['displacement', parseFloat(value).toFixed(1)]],
  'Displacement (CC)': (value) => [['displacement', (parseFloat(value) / 1000).toFixed(1)]],
  'Engine Number of Cylinders': (value) => [['cylinders', value]],
  'Fuel Type - Primary': convertFuel,
  'Fuel Type - Secondary': convertFuel,
  Turbo: (value) => [['turbo', value]],
  'Other Engine Info': convertEngineNote,
};

export const ELEMENT_NAMES = ['Model', ...Object.keys(CONVERTERS)];

/** vPIC writes positions 4-8, a bar, then positions 10-17. Returns null for a malformed key. */
function convertKey(keys: string): string | null {
  const [descriptorText = '', serialText = ''] = keys
    .toUpperCase()
    .replace(/\[[^\]]*\]/g, (set) => set.replace(/[ ,]|(?<!-)[IOQ](?!-)/g, ''))
    .split('|');
  const descriptor = parsePatternPositions(descriptorText);
  const serial = parsePatternPositions(serialText);
  if (!descriptor || !serial || [...descriptor, ...serial].includes('')) return null;
  return formatPatternPositions([
    ...Array.from({ length: DESCRIPTOR_LENGTH }, (_, index) => descriptor[index] ?? VIN_ALPHABET),
    serial[1] ?? VIN_ALPHABET,
  ]);
}

/**
 * vPIC seldom says that an engine is not a turbo or a hybrid. This infers it for an unmarked engine
 * when the same schema marks another engine of the same displacement.
 */
function inferNegatives(rows: readonly AttributeRow[], attribute: Attribute): AttributeRow[] {
  const markedPositions = rows
    .filter(([, name, value]) => name === attribute && value === 'Yes')
    .map(([key]) => parsePositions(key));
  const displacementRows = rows.filter(([, name]) => name === 'displacement');
  return [...groupBy(displacementRows, ([, , value]) => value).values()].flatMap((engineRows) => {
    const unmarkedRows = engineRows.filter(
      ([key]) => !markedPositions.some((positions) => hasOverlap(positions, parsePositions(key))),
    );
    if (unmarkedRows.length === engineRows.length) return [];
    return unmarkedRows.map(([key]): AttributeRow => [key, attribute, 'No']);
  });
}

/** vPIC gives a hybrid the fuel Electric too. Only a hybrid also has a displacement. */
function markHybrids(rows: readonly AttributeRow[]): AttributeRow[] {
  const enginePositions = rows
    .filter(([, name, value]) => name === 'displacement' && Number(value) > 0)
    .map(([key]) => parsePositions(key));
  return rows.map((row) => {
    const [key, name, value] = row;
    const isHybrid =
      name === 'fuel' &&
      value === 'Electric' &&
      enginePositions.some((positions) => hasOverlap(positions, parsePositions(key)));
    return isHybrid ? [key, 'hybrid', 'Yes'] : row;
  });
}

export function convertSchema(rows: readonly PatternRow[]): ExtractSchema {
  const models: ModelRow[] = [];
  const filedAttributes: AttributeRow[] = [];
  for (const row of rows) {
    const key = convertKey(row.keys);
    if (key === null) continue;
    const text = row.value.replace(/\s+/g, ' ').trim();
    if (row.make !== null) models.push([key, row.make, text]);
    for (const value of CONVERTERS[row.element]?.(text) ?? [])
      filedAttributes.push([key, ...value]);
  }
  const attributes = markHybrids(filedAttributes);
  return {
    models: mergeRows(models),
    attributes: mergeRows([
      ...attributes,
      ...inferNegatives(attributes, 'turbo'),
      ...inferNegatives(attributes, 'hybrid'),
    ]),
  };
}
