import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Scanner } from '../../hooks/use-scanner';
import { useVinModelNames } from '../../hooks/use-vin';
import { commonText } from '../../i18n/common';
import { scannerText } from '../../i18n/scanner';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Prompt } from '../vin/Prompt';

function CandidateRow({ vin, onPress }: { vin: string; onPress: () => void }): ReactNode {
  return (
    <ListRow
      title={vin}
      details={useVinModelNames(vin)}
      trailing={<Icon name="chevron-forward" tone="muted" size={18} />}
      onPress={onPress}
    />
  );
}

export function CandidateList({
  scanner,
  vins,
}: {
  scanner: Scanner;
  vins: readonly string[];
}): ReactNode {
  return (
    <>
      <Prompt
        title={scannerText.formatCandidateCount(vins.length)}
        message={scannerText.pickCandidate}
      />
      <View>
        {vins.map((vin) => (
          <CandidateRow key={vin} vin={vin} onPress={() => scanner.openVin(vin)} />
        ))}
        <Button
          variant="plain"
          icon="camera-outline"
          label={commonText.retry}
          onPress={scanner.startAiming}
        />
      </View>
    </>
  );
}
