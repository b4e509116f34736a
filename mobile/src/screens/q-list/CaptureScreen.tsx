import type { MediaKind } from '@laneworth/core/q-list';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { CapturePanel } from '../../components/q-list/media/CapturePanel';
import { DarkSurface } from '../../components/q-list/media/DarkSurface';
import { GalleryButton } from '../../components/q-list/media/GalleryButton';
import { SavedItemGate } from '../../components/q-list/saved/SavedItemGate';
import { PermissionNotice } from '../../components/q-list/media/PermissionNotice';
import { Button } from '../../components/ui/Button';
import { MessageView } from '../../components/ui/MessageView';
import { navigateBack, PageScrollView, PushedPage } from '../../components/ui/Page';
import { QueryView } from '../../components/ui/QueryView';
import { useCaptureAccess } from '../../hooks/use-capture-access';
import { commonText } from '../../i18n/common';
import { mediaText } from '../../i18n/q-list';
import { getParam } from '../../lib/routes';
import type { CaptureAccess } from '../../ports/media';
import type { SavedItem } from '../../services/q-list/open-q-list';

function Capture({ saved, kind }: { saved: SavedItem; kind: MediaKind }): ReactNode {
  const { accessQuery, openSettings } = useCaptureAccess(kind);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const galleryButton = <GalleryButton saved={saved} kind={kind} onPicked={navigateBack} />;

  function renderContent({ hasCamera, hasMicrophone }: CaptureAccess): ReactNode {
    if (!hasCamera) {
      return (
        <PageScrollView>
          <MessageView
            icon="camera-outline"
            title={mediaText.cameraDeniedTitle}
            message={mediaText.cameraDeniedMessage}
          >
            <Button label={mediaText.openSettings} onPress={openSettings} />
            {galleryButton}
          </MessageView>
        </PageScrollView>
      );
    }
    if (hasCameraFailed) {
      return (
        <PageScrollView>
          <MessageView
            icon="videocam-off-outline"
            tone="caution"
            title={mediaText.cameraFailedTitle}
            message={mediaText.cameraFailedMessage}
          >
            <Button label={commonText.retry} onPress={() => setHasCameraFailed(false)} />
            {galleryButton}
          </MessageView>
        </PageScrollView>
      );
    }
    return (
      <CapturePanel
        row={saved.row}
        kind={kind}
        hasMicrophone={hasMicrophone}
        onCameraError={() => setHasCameraFailed(true)}
      >
        {kind === 'video' && !hasMicrophone && (
          <PermissionNotice message={mediaText.microphoneDenied} onOpenSettings={openSettings} />
        )}
      </CapturePanel>
    );
  }

  return (
    <PushedPage title={mediaText.capture[kind]}>
      <QueryView query={accessQuery}>{renderContent}</QueryView>
    </PushedPage>
  );
}

export function CaptureScreen(): ReactNode {
  const kind = getParam(useLocalSearchParams(), 'kind') === 'video' ? 'video' : 'photo';
  return (
    <DarkSurface>
      <SavedItemGate>{(saved) => <Capture saved={saved} kind={kind} />}</SavedItemGate>
    </DarkSurface>
  );
}
