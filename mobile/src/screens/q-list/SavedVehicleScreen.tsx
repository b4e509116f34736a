import { type ReactNode, useState } from 'react';
import { DeleteItemsDialog } from '../../components/q-list/DeleteItemsDialog';
import { MediaSection } from '../../components/q-list/media/MediaSection';
import { EarlierSnapshots } from '../../components/q-list/saved/EarlierSnapshots';
import { NoteField } from '../../components/q-list/saved/NoteField';
import { RevalueSheet } from '../../components/q-list/saved/RevalueSheet';
import { SavedItemGate } from '../../components/q-list/saved/SavedItemGate';
import { SnapshotDetails } from '../../components/q-list/saved/SnapshotDetails';
import { BackupBadge, SavedSampleBadge } from '../../components/q-list/SnapshotBadges';
import { SyncRetryNotice } from '../../components/q-list/SyncRetryNotice';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { layout } from '../../components/ui/layout';
import { navigateBack, PageFooter, PageScrollView, PushedPage } from '../../components/ui/Page';
import { Text } from '../../components/ui/Text';
import { HeroCard } from '../../components/values/HeroCard';
import { AmountDifference } from '../../components/vehicle/Amount';
import { VehicleIdentity } from '../../components/vehicle/VehicleIdentity';
import { useTodayTotal } from '../../hooks/use-q-list';
import { qListText, revalueText, savedText } from '../../i18n/q-list';
import { pushRoute } from '../../lib/navigation';
import type { QListRow } from '../../lib/q-list/rows';
import { createValuesHref } from '../../lib/routes';
import type { SavedItem } from '../../services/q-list/open-q-list';

function HeroCaption({ row }: { row: QListRow }): ReactNode {
  const todayTotal = useTodayTotal(row);
  return (
    <>
      <Text variant="label" tone="muted">
        {savedText.formatSavedOn(row.savedAt)}
      </Text>
      {todayTotal !== null && todayTotal !== row.total && (
        <Text variant="label" tone="muted">
          {savedText.formatToday(todayTotal)}{' '}
          {row.total !== null && <AmountDifference difference={todayTotal - row.total} />}
        </Text>
      )}
    </>
  );
}

function SavedVehicle({ saved }: { saved: SavedItem }): ReactNode {
  const { item, row, rejection } = saved;
  const [snapshot, ...earlierSnapshots] = item.snapshots;
  const [openOverlay, setOpenOverlay] = useState<'revalue' | 'delete' | null>(null);
  const closeOverlay = (): void => setOpenOverlay(null);

  return (
    <PushedPage
      title={savedText.title}
      accessory={
        <IconButton
          icon="trash-outline"
          tone="bad"
          label={savedText.deleteVehicle}
          onPress={() => setOpenOverlay('delete')}
        />
      }
    >
      <PageScrollView contentContainerStyle={[layout.listContent, layout.tightStack]}>
        {rejection !== null && (
          <SyncRetryNotice title={qListText.rejectedTitle} message={rejection} />
        )}
        <VehicleIdentity vehicle={snapshot.vehicle} vin={item.vin} />
        <HeroCard
          valuation={snapshot.valuation}
          figureKey={snapshot.figureKey}
          caption={<HeroCaption row={row} />}
        >
          <BackupBadge state={row.backupState} />
          <SavedSampleBadge isSample={snapshot.isSample} />
        </HeroCard>
        <NoteField item={item} />
        <MediaSection saved={saved} />
        <SnapshotDetails key={snapshot.id} snapshot={snapshot} />
        <Button
          variant="secondary"
          icon="open-outline"
          label={savedText.openValues}
          onPress={() => pushRoute(createValuesHref(row))}
        />
        <EarlierSnapshots snapshots={earlierSnapshots} />
      </PageScrollView>
      <PageFooter>
        <Button
          icon="refresh"
          label={revalueText.action}
          onPress={() => setOpenOverlay('revalue')}
        />
      </PageFooter>
      {openOverlay === 'revalue' && <RevalueSheet item={item} onClose={closeOverlay} />}
      {openOverlay === 'delete' && (
        <DeleteItemsDialog rows={[row]} onDeleted={navigateBack} onCancel={closeOverlay} />
      )}
    </PushedPage>
  );
}

export function SavedVehicleScreen(): ReactNode {
  return (
    <SavedItemGate>{(saved) => <SavedVehicle key={saved.item.id} saved={saved} />}</SavedItemGate>
  );
}
