import type { MediaKind } from '@laneworth/core/q-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../../hooks/use-theme';
import { mediaText } from '../../../i18n/q-list';
import { Touchable } from '../../ui/Touchable';

const RING_SIZE = 76;
const DISC_SIZE = 60;

interface ShutterButtonProps {
  kind: MediaKind;
  isRecording: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function ShutterButton({
  kind,
  isRecording,
  isDisabled,
  onPress,
}: ShutterButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      label={isRecording ? mediaText.stopRecording : mediaText.shutter[kind]}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.ring}
    >
      <View style={[styles.disc, styles[kind], isRecording && styles.stopSymbol]} />
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: RING_SIZE / 2,
    borderColor: palette.text,
  },
  disc: { width: DISC_SIZE, height: DISC_SIZE, borderRadius: DISC_SIZE / 2 },
  photo: { backgroundColor: palette.text },
  video: { backgroundColor: palette.bad },
  stopSymbol: { width: DISC_SIZE / 2, height: DISC_SIZE / 2, borderRadius: 6 },
}));
