import type { Media } from '@laneworth/core/q-list';
import { useEvent } from 'expo';
import { Image } from 'expo-image';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useMediaUri } from '../../../hooks/use-media';
import { commonText } from '../../../i18n/common';
import { mediaText } from '../../../i18n/q-list';
import { syncText } from '../../../i18n/sync';
import { Button } from '../../ui/Button';
import { MessageView } from '../../ui/MessageView';
import { QueryView } from '../../ui/QueryView';

function VideoPlayback({ uri }: { uri: string }): ReactNode {
  const player = useVideoPlayer(uri);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  useEffect(() => player.play(), [player]);
  if (status === 'error')
    return (
      <MessageView
        icon="alert"
        tone="bad"
        title={commonText.errorTitle}
        message={mediaText.playbackFailed}
      />
    );
  return <VideoView player={player} contentFit="contain" playsInline style={styles.content} />;
}

/** One photo or video at full size. */
export function MediaPage({ media, name }: { media: Media; name: string }): ReactNode {
  const [isCellularAllowed, setIsCellularAllowed] = useState(false);
  const uriQuery = useMediaUri(media, 'original', isCellularAllowed);

  if (uriQuery.blocker === 'offline')
    return (
      <MessageView
        icon="cloud-offline-outline"
        tone="caution"
        title={commonText.needsConnection}
        message={mediaText.remoteOffline}
      />
    );
  if (uriQuery.blocker === 'wifiOnly') {
    return (
      <MessageView icon="wifi" title={syncText.waitingForWifi} message={mediaText.remoteWifiOnly}>
        <Button label={syncText.cellularConfirm} onPress={() => setIsCellularAllowed(true)} />
      </MessageView>
    );
  }
  return (
    <QueryView query={uriQuery}>
      {(uri) =>
        media.kind === 'video' ? (
          <VideoPlayback uri={uri} />
        ) : (
          <Image
            accessible
            source={{ uri }}
            contentFit="contain"
            cachePolicy="none"
            draggable={false}
            accessibilityLabel={name}
            style={styles.content}
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { position: 'absolute', width: '100%', height: '100%' },
});
