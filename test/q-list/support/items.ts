import { randomUUID } from 'node:crypto';
import { type QListItem, savedVehicleSchema } from '@laneworth/core/q-list';
import {
  calculateValuation,
  type ValuationInputs,
  WHOLESALE_AVERAGE,
} from '@laneworth/core/valuation';
import { ACCORD, createFigures, getPastDate } from '../../support/test-guide';

/** A null `total` gives a draft without published values. */
export function createDraft({
  total = 10_000 as number | null,
  style = ACCORD,
  isSample = false,
} = {}) {
  const inputs: ValuationInputs = { mileage: null, state: 'TX', optionCodes: [] };
  const entry = {
    style,
    isRetired: false,
    valueDate: getPastDate(1),
    figures: total === null ? [] : createFigures(total),
    mileageRule: null,
    options: [],
    regionPercents: {},
  };
  return {
    styleId: style.id,
    vehicle: savedVehicleSchema.parse(style),
    inputs,
    valuation: calculateValuation(entry, inputs),
    figureKey: WHOLESALE_AVERAGE,
    dataVersion: 'test-version',
    isSample,
  };
}

export function createItem(fields: Partial<QListItem> = {}, draft = createDraft()): QListItem {
  const snapshot = { ...draft, id: randomUUID(), savedAt: new Date().toISOString() };
  return { id: randomUUID(), vin: null, note: '', snapshots: [snapshot], ...fields };
}

/** Distinct bytes that begin with JPEG's magic number. */
export function createJpegBytes() {
  return Buffer.concat([Buffer.from('ffd8ffe0', 'hex'), Buffer.from(randomUUID())]);
}
