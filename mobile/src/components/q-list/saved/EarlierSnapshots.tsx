import { getSavedTotal, type Snapshot } from '@laneworth/core/q-list';
import { formatFigureKey } from '@laneworth/core/valuation';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { commonText } from '../../../i18n/common';
import { qListText, savedText } from '../../../i18n/q-list';
import { formatAmount } from '../../../lib/amounts';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { Sheet } from '../../ui/Sheet';
import { Amount } from '../../vehicle/Amount';
import { VehicleIdentity } from '../../vehicle/VehicleIdentity';
import { SnapshotDetails } from './SnapshotDetails';

function listDetails({ figureKey, inputs, isSample }: Snapshot): string[] {
  const figure = formatFigureKey(figureKey);
  return [
    isSample ? `${figure} · ${commonText.sampleValues}` : figure,
    qListText.formatInputs(inputs),
  ];
}

export function EarlierSnapshots({ snapshots }: { snapshots: readonly Snapshot[] }): ReactNode {
  const [openSnapshot, setOpenSnapshot] = useState<Snapshot | null>(null);
  if (snapshots.length === 0) return null;
  return (
    <View>
      <SectionHeader title={savedText.earlierSnapshots} />
      {snapshots.map((snapshot) => (
        <ListRow
          key={snapshot.id}
          testID="snapshot-row"
          title={savedText.formatSavedAt(snapshot.savedAt)}
          details={listDetails(snapshot)}
          trailing={<Amount amount={getSavedTotal(snapshot)} />}
          trailingLabel={formatAmount(getSavedTotal(snapshot))}
          onPress={() => setOpenSnapshot(snapshot)}
        />
      ))}
      {openSnapshot && (
        <Sheet
          title={savedText.formatSavedAt(openSnapshot.savedAt)}
          onClose={() => setOpenSnapshot(null)}
        >
          <VehicleIdentity vehicle={openSnapshot.vehicle} />
          <SnapshotDetails snapshot={openSnapshot} />
        </Sheet>
      )}
    </View>
  );
}
