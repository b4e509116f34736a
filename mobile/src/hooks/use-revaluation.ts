import type { Snapshot } from '@laneworth/core/q-list';
import { calculateValuation } from '@laneworth/core/valuation';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { commonText } from '../i18n/common';
import { revalueText } from '../i18n/q-list';
import { ConnectionError, UserFacingError } from '../lib/errors';
import { createSnapshotDraft, hasCurrentValues, type SnapshotDraft } from '../lib/q-list/snapshots';
import { useAppServices, useUserServices } from './use-services';

/** Syncs the guide, on cellular too, and values the snapshot's inputs again. It saves nothing. */
export function useRevaluation({
  id,
  styleId,
  inputs,
  figureKey,
}: Snapshot): UseQueryResult<SnapshotDraft> {
  const { guide } = useAppServices();
  const { sync } = useUserServices();

  async function createTodaysDraft(): Promise<SnapshotDraft> {
    await sync.runSync({ isCellularAllowed: true });
    const { errorMessage, guideStatus } = sync.store.getState();
    if (errorMessage === commonText.connectionError) throw new ConnectionError('guide sync failed');
    if (errorMessage !== null) throw new UserFacingError(errorMessage);
    const [entry] = await guide.getEntries([styleId]);
    if (!guideStatus || !entry || !hasCurrentValues(entry, guideStatus.valueDate))
      throw new UserFacingError(revalueText.unlisted);
    const valuation = calculateValuation(entry, inputs);
    return createSnapshotDraft(entry.style, { inputs, valuation, figureKey }, guideStatus);
  }

  return useQuery({ queryKey: ['revaluation', id], queryFn: createTodaysDraft, gcTime: 0 });
}
