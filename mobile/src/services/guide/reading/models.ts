import { compareNames, groupBy, rankByFrequency } from '@laneworth/core/collections';
import { FIGURE_COUNT, NO_VALUE } from '@laneworth/core/sync';
import { WHOLESALE_AVERAGE_INDEX } from '@laneworth/core/valuation';
import type { VehicleClass } from '@laneworth/core/vehicles';
import type { ModelSummary } from '../guide-types';
import type { ActiveVersion } from './entries';
import { selectStyles } from './style-query';

const MODEL_JSON = 'json_array(number, model, details ->> 0, details ->> 1)';

type ModelRow = [styleNumber: number, model: string, vehicleClass: VehicleClass, bodyStyle: string];

interface ModelStyle {
  styleNumber: number;
  model: string;
  vehicleClass: VehicleClass;
  bodyStyle: string;
  amount: number;
}

function summarizeModel(styles: readonly [ModelStyle, ...ModelStyle[]]): ModelSummary {
  const amounts = styles.map((style) => style.amount).filter((amount) => amount !== NO_VALUE);
  const [bodyStyle = styles[0].bodyStyle] = rankByFrequency(styles, (style) => style.bodyStyle);
  return {
    model: styles[0].model,
    classes: rankByFrequency(styles, (style) => style.vehicleClass),
    bodyStyle,
    styleCount: styles.length,
    valueRange:
      amounts.length > 0 ? { low: Math.min(...amounts), high: Math.max(...amounts) } : null,
  };
}

/** In order of name. */
export async function listModels(
  { database }: ActiveVersion,
  year: number,
  make: string,
): Promise<ModelSummary[]> {
  const { rows, matrix } = await selectStyles<ModelRow>(database, MODEL_JSON, {
    condition: 'year = ? and make = ? and not is_retired',
    parameters: [year, make],
  });
  const styles = rows
    .map((row, index) => ({
      styleNumber: row[0],
      model: row[1],
      vehicleClass: row[2],
      bodyStyle: row[3],
      amount: matrix[index * FIGURE_COUNT + WHOLESALE_AVERAGE_INDEX] ?? NO_VALUE,
    }))
    .sort((left, right) => left.styleNumber - right.styleNumber);
  return [...groupBy(styles, (style) => style.model).values()]
    .map(summarizeModel)
    .sort((left, right) => compareNames(left.model, right.model));
}
