import type { DecodedVin } from '@laneworth/core/vin';
import { Redirect, router } from 'expo-router';
import { type ComponentProps, type ReactNode, useEffect } from 'react';
import { useIsOffline } from '../../hooks/use-connectivity';
import { useDecodedVin } from '../../hooks/use-vin';
import { commonText } from '../../i18n/common';
import { vinText } from '../../i18n/vin';
import { ConnectionError, getErrorMessage } from '../../lib/errors';
import { createLookupHref } from '../../lib/routes';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { MessageView } from '../ui/MessageView';
import { PageScrollView } from '../ui/Page';
import { LoadingView } from '../ui/QueryView';
import { Text } from '../ui/Text';
import { showToast } from '../ui/Toast';

type Message = ComponentProps<typeof MessageView>;

const OFFLINE_MESSAGE: Message = {
  icon: 'cloud-offline-outline',
  tone: 'caution',
  title: commonText.needsConnection,
  message: vinText.offlineMessage,
};

function describeError(error: Error): Message {
  if (error instanceof ConnectionError) return OFFLINE_MESSAGE;
  return {
    icon: 'alert',
    tone: 'bad',
    title: commonText.errorTitle,
    message: getErrorMessage(error),
  };
}

function describeUncoveredVehicle({ year, make, model }: DecodedVin): Message {
  const name = [year, make, model].filter(Boolean).join(' ');
  const sentences = [name && vinText.formatDecodedName(name), vinText.notCoveredMessage];
  return {
    icon: 'ban',
    tone: 'caution',
    title: vinText.notCoveredTitle,
    message: sentences.join(' ').trim(),
  };
}

/** Every outcome offers the drilldown, which keeps the VIN. */
function VinMessage({ vin, children, ...message }: Message & { vin: string }): ReactNode {
  return (
    <PageScrollView>
      <MessageView {...message}>
        <Text variant="strong" isCentered selectable style={layout.listItem}>
          {commonText.formatVin(vin)}
        </Text>
        <Button
          label={commonText.browse}
          onPress={() => router.replace(createLookupHref({ vin }))}
        />
        {children}
      </MessageView>
    </PageScrollView>
  );
}

function DrilldownRedirect({ vin, decoded }: { vin: string; decoded: DecodedVin }): ReactNode {
  useEffect(() => showToast(vinText.partialMatch, 'accent'), []);
  const { year, make, model } = decoded;
  const path = { year: year ?? undefined, make: make ?? undefined, model: model ?? undefined };
  return <Redirect href={createLookupHref({ ...path, vin })} />;
}

function DecodedVehicle({ vin }: { vin: string }): ReactNode {
  const { data: decoded, error, refetch } = useDecodedVin(vin);
  if (error) {
    return (
      <VinMessage vin={vin} {...describeError(error)}>
        <Button variant="secondary" label={commonText.retry} onPress={refetch} />
      </VinMessage>
    );
  }
  if (!decoded) return <LoadingView />;
  if (!decoded.isCovered) return <VinMessage vin={vin} {...describeUncoveredVehicle(decoded)} />;
  if (decoded.make !== null || decoded.year !== null)
    return <DrilldownRedirect vin={vin} decoded={decoded} />;
  return (
    <VinMessage
      vin={vin}
      icon="help"
      title={vinText.unknownTitle}
      message={vinText.unknownMessage}
    />
  );
}

/** Asks the server about a VIN that no pattern on the device matches. */
export function UnmatchedVin({ vin }: { vin: string }): ReactNode {
  return useIsOffline() ? (
    <VinMessage vin={vin} {...OFFLINE_MESSAGE} />
  ) : (
    <DecodedVehicle vin={vin} />
  );
}
