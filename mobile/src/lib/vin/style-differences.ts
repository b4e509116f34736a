import { listDistinct } from '@laneworth/core/collections';
import { BASE_SERIES, formatModelName, type StyleName } from '@laneworth/core/vehicles';

export type StyleField = keyof StyleName;

export const MODEL_FIELDS: readonly StyleField[] = ['year', 'make', 'model'];
const POWERTRAIN_FIELDS: readonly StyleField[] = ['drive', 'engine'];
const STYLE_FIELDS: readonly StyleField[] = ['series', 'bodyStyle', ...POWERTRAIN_FIELDS];

function joinFields(style: StyleName, fields: readonly StyleField[]): string {
  return fields.map((field) => style[field]).join(' ');
}

export function listDifferingFields(styles: readonly StyleName[]): StyleField[] {
  return [...MODEL_FIELDS, ...STYLE_FIELDS].filter(
    (field) => listDistinct(styles.map((style) => style[field])).length > 1,
  );
}

export function listModelNames(styles: readonly StyleName[]): string[] {
  return listDistinct(styles.map(formatModelName));
}

/** What every match has besides its model: "SuperCrew 4WD 5.0L V8". */
export function formatSharedFields(
  style: StyleName,
  differingFields: readonly StyleField[],
): string {
  return joinFields(
    style,
    STYLE_FIELDS.filter(
      (field) => !differingFields.includes(field) && style[field] !== BASE_SERIES,
    ),
  );
}

/** One or two lines that set `style` apart from the other matches, with the powertrain last. */
export function listDifferenceLines(
  style: StyleName,
  differingFields: readonly StyleField[],
): string[] {
  const nameFields = differingFields.filter((field) => !POWERTRAIN_FIELDS.includes(field));
  const powertrainFields = differingFields.filter((field) => POWERTRAIN_FIELDS.includes(field));
  return [joinFields(style, nameFields), joinFields(style, powertrainFields)].filter(Boolean);
}
