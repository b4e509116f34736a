import { toCalendarDate } from '@laneworth/core/calendar';
import { getRegionName } from '@laneworth/core/regions';
import { CONDITION_LABELS, MARKET_LABELS, MILEAGE_NOT_ADJUSTED } from '@laneworth/core/valuation';
import { formatModelName, formatStyleName } from '@laneworth/core/vehicles';
import Papa from 'papaparse';
import { commonText } from '../../i18n/common';
import type { ItemSummary } from './rows';

/** Excel reads a file without it in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's default pattern misses a formula that spans several lines. */
const FORMULA_PATTERN = /^\s*[=+\-@]/;

function formatRemarks({ isSample, isMileageIgnored, total }: ItemSummary): string {
  const remarks = [
    isSample && commonText.sampleValues,
    isMileageIgnored && MILEAGE_NOT_ADJUSTED,
    total === null && commonText.noValue,
  ];
  return remarks.filter(Boolean).join('. ');
}

/** The model has no column of its own, where a spreadsheet would read "9-3" as a date. */
const COLUMNS: Record<string, (row: ItemSummary) => string | number | null> = {
  Vehicle: (row) => formatModelName(row.vehicle),
  Style: (row) => formatStyleName(row.vehicle),
  VIN: (row) => row.vin,
  Mileage: (row) => row.inputs.mileage,
  State: (row) => getRegionName(row.inputs.state),
  Options: (row) => row.optionLabels.join(', '),
  Market: (row) => MARKET_LABELS[row.figureKey.market],
  Condition: (row) => CONDITION_LABELS[row.figureKey.condition],
  'Saved value': (row) => row.total,
  'Value date': (row) => row.valueDate,
  'Saved on': (row) => toCalendarDate(new Date(row.savedAt)),
  Remarks: formatRemarks,
  Note: (row) => row.note,
};

export function formatQListCsv(rows: readonly ItemSummary[]): string {
  const data = rows.map((row) => Object.values(COLUMNS).map((getCell) => getCell(row)));
  const csv = Papa.unparse(
    { fields: Object.keys(COLUMNS), data },
    { quotes: (cell) => typeof cell === 'string', escapeFormulae: FORMULA_PATTERN },
  );
  return BYTE_ORDER_MARK + csv;
}
