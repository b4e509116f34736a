import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_TARGET_SIZE, SPACE } from '../../constants/theme';
import { createStylesHook } from '../../hooks/use-theme';
import { scannerText } from '../../i18n/scanner';
import { Icon, type IconName } from '../ui/Icon';
import { useSurfaces } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const SHUTTER_SIZE = 80;

interface CameraControlsProps {
  isCameraReady: boolean;
  isReading: boolean;
  isTorchOn: boolean;
  onChoosePhoto: () => void;
  onTakePhoto: () => void;
  onToggleTorch: () => void;
}

function ControlFace({
  icon,
  text,
  isOn,
}: {
  icon: IconName;
  text: string;
  isOn?: boolean;
}): ReactNode {
  const surfaces = useSurfaces();
  return (
    <>
      <View style={[surfaces.card, useStyles().sideIcon, isOn && surfaces.selected]}>
        <Icon name={icon} size={22} tone={isOn ? 'onAccent' : 'text'} />
      </View>
      <Text variant="badge" tone="muted" maxFontSizeMultiplier={1.3}>
        {text}
      </Text>
    </>
  );
}

export function CameraControls({
  isCameraReady,
  isReading,
  isTorchOn,
  onChoosePhoto,
  onTakePhoto,
  onToggleTorch,
}: CameraControlsProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.controls}>
      <Touchable
        label={scannerText.choosePhoto}
        disabled={isReading}
        onPress={() => onChoosePhoto()}
        style={styles.side}
      >
        <ControlFace icon="images-outline" text={scannerText.gallery} />
      </Touchable>
      <Touchable
        label={scannerText.takePhoto}
        disabled={isReading || !isCameraReady}
        onPress={() => onTakePhoto()}
        style={styles.shutterRing}
      >
        <View style={styles.shutter}>
          <Icon name="camera" size={30} tone="onAccent" />
        </View>
      </Touchable>
      <Touchable
        role="switch"
        label={scannerText.torch}
        aria-checked={isTorchOn}
        onPress={() => onToggleTorch()}
        style={styles.side}
      >
        <ControlFace
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          text={scannerText.torch}
          isOn={isTorchOn}
        />
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  controls: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, alignItems: 'center', gap: SPACE.xs },
  sideIcon: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: MIN_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: SPACE.xs,
    borderWidth: 3,
    borderColor: palette.accentFill,
    borderRadius: SHUTTER_SIZE / 2,
  },
  shutter: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SHUTTER_SIZE / 2,
    backgroundColor: palette.accentFill,
  },
}));
