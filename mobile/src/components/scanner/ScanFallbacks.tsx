import type { ReactNode } from 'react';
import type { Scanner } from '../../hooks/use-scanner';
import { commonText } from '../../i18n/common';
import { scannerText } from '../../i18n/scanner';
import { Button } from '../ui/Button';
import { MessageView } from '../ui/MessageView';
import { Prompt } from '../vin/Prompt';
import { VinForm } from '../vin/VinForm';

interface FallbackProps {
  scanner: Scanner;
  title: string;
  message: string;
}

export function RetryMessage({ scanner, title, message }: FallbackProps): ReactNode {
  return (
    <MessageView icon="scan" tone="caution" title={title} message={message}>
      <Button icon="camera-outline" label={commonText.retry} onPress={scanner.startAiming} />
      <Button
        variant="secondary"
        icon="keypad-outline"
        label={scannerText.typeVin}
        onPress={scanner.startTyping}
      />
    </MessageView>
  );
}

export function TypedEntry({
  scanner,
  title,
  message,
  nearMiss,
}: FallbackProps & { nearMiss?: string }): ReactNode {
  return (
    <>
      <Prompt title={title} message={message} />
      <VinForm initialText={nearMiss} onSubmit={scanner.openVin} />
      <Button
        variant="plain"
        icon="camera-outline"
        label={nearMiss ? commonText.retry : scannerText.useCamera}
        onPress={scanner.startAiming}
      />
    </>
  );
}
