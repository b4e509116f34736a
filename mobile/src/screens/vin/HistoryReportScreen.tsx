import { formatModelName, type VehicleStyle } from '@laneworth/core/vehicles';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { OnlineGate } from '../../components/market/OnlineGate';
import { IconButton } from '../../components/ui/IconButton';
import { layout } from '../../components/ui/layout';
import { Notice } from '../../components/ui/Notice';
import { PageScrollView, PushedPage } from '../../components/ui/Page';
import { EntryGate } from '../../components/vehicle/EntryGate';
import { VehicleIdentity } from '../../components/vehicle/VehicleIdentity';
import { Prompt } from '../../components/vin/Prompt';
import { ProviderList } from '../../components/vin/ProviderList';
import { VinForm } from '../../components/vin/VinForm';
import { useIsOffline } from '../../hooks/use-connectivity';
import { useVinModelNames } from '../../hooks/use-vin';
import { commonText } from '../../i18n/common';
import { historyReportText } from '../../i18n/history-report';
import { vinText } from '../../i18n/vin';
import { parseValuesParams } from '../../lib/routes';

/** Providers charge for each report, so a VIN of another vehicle gets a warning. */
function VinMismatchNotice({ style, vin }: { style: VehicleStyle; vin: string }): ReactNode {
  const modelNames = useVinModelNames(vin);
  if (modelNames.length === 0 || modelNames.includes(formatModelName(style))) return null;
  const message = historyReportText.formatOtherVehicle(vinText.formatModelNames(modelNames));
  return <Notice tone="caution" message={message} />;
}

/** Stays mounted while offline, so that a dropped connection loses no typed text. */
function VinRequest({
  vin,
  onSubmit,
}: {
  vin: string | null;
  onSubmit: (vin: string) => void;
}): ReactNode {
  return (
    <>
      {useIsOffline() && (
        <Notice
          tone="caution"
          title={commonText.needsConnection}
          message={historyReportText.offlineMessage}
        />
      )}
      <Prompt title={historyReportText.vinTitle} message={historyReportText.vinMessage} />
      <VinForm
        initialText={vin}
        submitLabel={historyReportText.submitVin}
        overrideLabel={historyReportText.submitVinAnyway}
        onSubmit={onSubmit}
      />
    </>
  );
}

function HistoryReport({
  style,
  lookupVin,
}: {
  style: VehicleStyle;
  lookupVin: string | null;
}): ReactNode {
  const [vin, setVin] = useState(lookupVin);
  const [isEditing, setIsEditing] = useState(false);

  function submitVin(typedVin: string): void {
    setVin(typedVin);
    setIsEditing(false);
  }

  if (vin === null || isEditing) {
    return (
      <PageScrollView contentContainerStyle={layout.listContent}>
        <VehicleIdentity vehicle={style} />
        <VinRequest vin={vin} onSubmit={submitVin} />
      </PageScrollView>
    );
  }
  return (
    <OnlineGate message={historyReportText.offlineMessage}>
      <PageScrollView contentContainerStyle={layout.listContent}>
        <VehicleIdentity vehicle={style} vin={vin}>
          {lookupVin === null && (
            <IconButton
              icon="pencil"
              tone="accent"
              label={historyReportText.changeVin}
              onPress={() => setIsEditing(true)}
            />
          )}
        </VehicleIdentity>
        <VinMismatchNotice style={style} vin={vin} />
        <ProviderList vin={vin} />
      </PageScrollView>
    </OnlineGate>
  );
}

export function HistoryReportScreen(): ReactNode {
  const { styleId, vin = null } = parseValuesParams(useLocalSearchParams());
  return (
    <EntryGate styleId={styleId} title={historyReportText.title}>
      {({ style }) => (
        <PushedPage title={historyReportText.title}>
          <HistoryReport key={`${styleId} ${vin}`} style={style} lookupVin={vin} />
        </PushedPage>
      )}
    </EntryGate>
  );
}
