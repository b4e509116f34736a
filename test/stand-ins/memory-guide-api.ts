import { gunzipSync } from 'node:zlib';
import { ApiError } from '@laneworth/core/errors';
import {
  computeSyncDelta,
  createZeroMatrix,
  encodeChanges,
  encodeListingDays,
  encodeStylePart,
  encodeVinPart,
  FIGURE_COUNT,
  groupPatternsByIndexKey,
  NO_VALUE,
  type OptionRow,
  toListingDay,
} from '@laneworth/core/sync';
import { ConnectionError } from '@laneworth/mobile/src/lib/errors';
import type { GuideApi } from '@laneworth/mobile/src/ports/guide-api';
import { buildNameplates } from '@laneworth/server/services/guide/nameplates';
import {
  buildBlockParts,
  buildJsonParts,
  computeSha256,
} from '@laneworth/server/services/sync/part-builder';
import { createManifest } from '@laneworth/server/services/sync/versions';
import type { ProfileStatus } from '@laneworth/core/accounts';
import { getPastDate, TEST_GUIDE } from '../support/test-guide';

const { styles, vinPatterns, mileageRules, options, stateAdjustments, values } = TEST_GUIDE;

const getStyleNumber = (styleId: string) => styles.findIndex((style) => style.id === styleId);

async function buildCatalogParts() {
  const entries = styles.map((style, styleNumber) => ({
    style,
    styleNumber,
    isRetired: false,
    mileageRule: mileageRules.find((rule) => rule.styleId === style.id) ?? null,
    optionRows: options
      .filter((option) => option.styleId === style.id)
      .map((option): OptionRow => [
        option.code,
        option.label,
        option.amount,
        option.includedStandard,
      ]),
  }));
  const patterns = vinPatterns.map(({ key, styleIds }) => ({
    key,
    styleNumbers: styleIds.map(getStyleNumber),
  }));
  return [
    ...(await buildJsonParts(entries, encodeStylePart)),
    ...(await buildJsonParts(groupPatternsByIndexKey(patterns), encodeVinPart)),
    ...(await buildJsonParts(buildNameplates(styles), (rows) => ({ kind: 'nameplates', rows }))),
    ...(await buildJsonParts(stateAdjustments, (rows) => ({ kind: 'regions', rows }))),
  ];
}

async function buildValues() {
  const valueDate = getPastDate(1);
  const matrixRowCount = styles.length;
  const matrix = createZeroMatrix(matrixRowCount);
  for (const { styleId, figures } of values) {
    matrix.set(
      figures.map((figure) => figure ?? NO_VALUE),
      getStyleNumber(styleId) * FIGURE_COUNT,
    );
  }
  const listingDays = new Uint16Array(matrixRowCount).fill(toListingDay(valueDate, valueDate));
  const snapshotBlocks = encodeChanges(createZeroMatrix(matrixRowCount), matrix);
  return {
    header: { valueDate, firstDate: valueDate, matrixRowCount, matrixHash: computeSha256(matrix) },
    parts: [
      ...(await buildBlockParts('snapshot', null, snapshotBlocks)),
      ...(await buildBlockParts('listing-days', null, encodeListingDays(listingDays))),
    ],
  };
}

/** Serves `TEST_GUIDE` from memory to a user whose profile has `status`. */
export async function createMemoryGuideApi(status: ProfileStatus = 'approved'): Promise<GuideApi> {
  const { header, parts: valueParts } = await buildValues();
  const parts = [...(await buildCatalogParts()), ...valueParts];
  const manifest = createManifest({
    isSample: false,
    styleCount: styles.length,
    provisionalYears: [],
    values: header,
    parts: parts.map(({ gzipContent, ...part }) => part),
  });

  function checkRequest(signal: AbortSignal) {
    if (signal.aborted) throw new ConnectionError('the request was aborted');
    if (status === 'suspended') throw new ApiError('suspended', 'This account is suspended.');
    if (status !== 'approved') throw new ApiError('forbidden', 'This account is not approved.');
  }

  return {
    async fetchDelta(since, signal) {
      checkRequest(signal);
      return computeSyncDelta(since === manifest.dataVersion ? manifest : null, manifest);
    },
    async fetchPart(hash, signal) {
      checkRequest(signal);
      const part = parts.find((candidate) => candidate.hash === hash);
      if (!part) throw new ApiError('not_found', 'This data has been replaced. Sync again.');
      return new Uint8Array(gunzipSync(part.gzipContent));
    },
  };
}
