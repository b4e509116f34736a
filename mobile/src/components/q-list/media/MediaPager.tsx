import type { Media } from '@laneworth/core/q-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { mediaText, savedText } from '../../../i18n/q-list';
import { IconButton } from '../../ui/IconButton';
import { layout } from '../../ui/layout';
import { PageFooter } from '../../ui/Page';
import { Text } from '../../ui/Text';
import { MediaPage } from './MediaPage';

const MIN_SWIPE_DISTANCE = 30;

interface MediaPagerProps {
  media: Media;
  name: string;
  hasOthers: boolean;
  onStep: (step: 1 | -1) => void;
}

/** One photo or video, with a swipe and buttons that lead to its neighbors. */
export function MediaPager({ media, name, hasOthers, onStep }: MediaPagerProps): ReactNode {
  // On a video, a horizontal drag belongs to the player's seek bar.
  const swipe = Gesture.Pan()
    .enabled(hasOthers && media.kind === 'photo')
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .runOnJS(true)
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX !== 0) onStep(translationX > 0 ? -1 : 1);
    });

  return (
    <>
      <GestureDetector gesture={swipe}>
        <View collapsable={false} style={layout.fill}>
          <MediaPage key={media.id} media={media} name={name} />
        </View>
      </GestureDetector>
      <PageFooter>
        <View style={layout.targetRow}>
          {hasOthers && (
            <IconButton
              isFramed
              icon="chevron-back"
              label={mediaText.previous}
              onPress={() => onStep(-1)}
            />
          )}
          <Text variant="caption" tone="muted" isCentered style={layout.fill}>
            {savedText.formatSavedAt(media.createdAt)}
          </Text>
          {hasOthers && (
            <IconButton
              isFramed
              icon="chevron-forward"
              label={mediaText.next}
              onPress={() => onStep(1)}
            />
          )}
        </View>
      </PageFooter>
    </>
  );
}
