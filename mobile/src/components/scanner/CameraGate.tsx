import { type ReactNode, useState } from 'react';
import { type Scanner, useScannerPermission } from '../../hooks/use-scanner';
import { useAppServices } from '../../hooks/use-services';
import { commonText } from '../../i18n/common';
import { scannerText } from '../../i18n/scanner';
import { Button } from '../ui/Button';
import { MessageView } from '../ui/MessageView';
import { PageScrollView } from '../ui/Page';
import { LoadingView } from '../ui/QueryView';
import { showErrorToast } from '../ui/Toast';
import { Viewfinder } from './Viewfinder';

interface NoCameraProps {
  scanner: Scanner;
  title: string;
  message: string;
  /** The actions that can restore the camera. */
  children: ReactNode;
}

function NoCamera({ scanner, title, message, children }: NoCameraProps): ReactNode {
  const isReading = scanner.state.status !== 'aiming';
  return (
    <PageScrollView>
      <MessageView icon="camera-outline" tone="caution" title={title} message={message}>
        <Button icon="keypad-outline" label={scannerText.typeVin} onPress={scanner.startTyping} />
        <Button
          variant="secondary"
          icon="images-outline"
          label={isReading ? scannerText.reading : scannerText.choosePhoto}
          isBusy={isReading}
          onPress={scanner.scanLibraryPhoto}
        />
        {children}
      </MessageView>
    </PageScrollView>
  );
}

/**
 * Shows the viewfinder, or the other ways to enter a VIN. It stays mounted while `isHidden`, so that a
 * retry keeps the torch setting and does not ask for permission again.
 */
export function CameraGate({
  scanner,
  isHidden,
}: {
  scanner: Scanner;
  isHidden: boolean;
}): ReactNode {
  const { openSettings } = useAppServices().adapters.media;
  const { status, requestPermission } = useScannerPermission();
  const [hasMountError, setHasMountError] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  if (isHidden) return null;
  if (status === 'pending') return <LoadingView />;
  if (status !== 'granted') {
    return (
      <NoCamera
        scanner={scanner}
        title={scannerText.deniedTitle}
        message={scannerText.deniedMessage}
      >
        {status === 'denied' && (
          <Button variant="plain" label={scannerText.allowCamera} onPress={requestPermission} />
        )}
        <Button
          variant="plain"
          label={scannerText.openSettings}
          onPress={() => openSettings().catch(showErrorToast)}
        />
      </NoCamera>
    );
  }
  if (hasMountError) {
    return (
      <NoCamera
        scanner={scanner}
        title={scannerText.unavailableTitle}
        message={scannerText.unavailableMessage}
      >
        <Button variant="plain" label={commonText.retry} onPress={() => setHasMountError(false)} />
      </NoCamera>
    );
  }
  return (
    <Viewfinder
      scanner={scanner}
      isTorchOn={isTorchOn}
      onToggleTorch={() => setIsTorchOn(!isTorchOn)}
      onMountError={() => setHasMountError(true)}
    />
  );
}
