import type { FigureKey, GuideEntry, Valuation, ValuationInputs } from '@laneworth/core/valuation';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useQList, useSavedItem } from '../../hooks/use-q-list';
import { useGuideStatus } from '../../hooks/use-sync';
import { saveText } from '../../i18n/q-list';
import { valuesText } from '../../i18n/values';
import { createSnapshotDraft, type SnapshotDraft } from '../../lib/q-list/snapshots';
import { Button } from '../ui/Button';
import { PageFooter } from '../ui/Page';
import { showErrorToast, showToast } from '../ui/Toast';
import { AfterSaveActions } from './AfterSaveActions';
import { DuplicateSheet } from './DuplicateSheet';

interface SaveFooterProps {
  entry: GuideEntry;
  vin: string | null;
  /** Null, as is `valuation`, while the mileage is invalid. */
  inputs: ValuationInputs | null;
  valuation: Valuation | null;
  figureKey: FigureKey;
}

interface SaveRequest {
  draft: SnapshotDraft;
  /** The item to update. Without it, an item is added. */
  itemId?: string;
}

/** Offers to save, and then to add photos for as long as the screen shows what was saved. */
export function SaveFooter({
  entry,
  vin,
  inputs,
  valuation,
  figureKey,
}: SaveFooterProps): ReactNode {
  const qList = useQList();
  const guideStatus = useGuideStatus();

  const save = useMutation({
    async mutationFn({ draft, itemId }: SaveRequest) {
      if (itemId === undefined) return qList.addItem(vin, draft);
      await qList.addSnapshot(itemId, draft);
      return itemId;
    },
    onSuccess: (_, { itemId }) => showToast(itemId ? saveText.updated : saveText.saved),
    onError: showErrorToast,
  });
  const { data: saved, isLoading } = useSavedItem(save.data);

  const duplicateCheck = useMutation({
    async mutationFn(draft: SnapshotDraft) {
      const item = saved?.item ?? (vin ? await qList.findItemByVin(vin) : null);
      if (!item) save.mutate({ draft });
      return item && { item, draft };
    },
    onError: showErrorToast,
  });
  const duplicate = duplicateCheck.data;

  function startSave(): void {
    if (inputs && valuation && guideStatus)
      duplicateCheck.mutate(
        createSnapshotDraft(entry.style, { inputs, valuation, figureKey }, guideStatus),
      );
    else showToast(valuesText.checkMileage, 'caution');
  }

  function resolveDuplicate(request: SaveRequest): void {
    duplicateCheck.reset();
    save.mutate(request);
  }

  const savedDraft = save.variables?.draft;
  const isUnchanged = savedDraft?.valuation === valuation && savedDraft.figureKey === figureKey;
  return (
    <PageFooter>
      {saved && isUnchanged ? (
        <AfterSaveActions saved={saved} />
      ) : (
        <Button
          icon="bookmark-outline"
          label={saveText.save}
          isBusy={duplicateCheck.isPending || save.isPending || isLoading}
          onPress={startSave}
        />
      )}
      {duplicate && (
        <DuplicateSheet
          {...duplicate}
          onUpdate={() => resolveDuplicate({ draft: duplicate.draft, itemId: duplicate.item.id })}
          onSaveAnother={() => resolveDuplicate({ draft: duplicate.draft })}
          onClose={duplicateCheck.reset}
        />
      )}
    </PageFooter>
  );
}
