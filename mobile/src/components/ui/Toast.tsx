import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import {
  HEADER_HEIGHT,
  MAX_CONTENT_WIDTH,
  RADIUS,
  ROW_GAP,
  SPACE,
  type StatusTone,
} from '../../constants/theme';
import { usePalette } from '../../hooks/use-theme';
import { getErrorMessage } from '../../lib/errors';
import { Icon } from './Icon';
import { layout, useSurfaces } from './layout';
import { STATUS_ICONS } from './Notice';
import { Text } from './Text';

const TOAST_DURATION_MS = 3000;

export function showToast(message: string, tone: StatusTone = 'good'): void {
  Toast.show({ type: 'card', text1: message, props: { tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'bad');
}

function ToastCard({
  text1,
  isVisible,
  props: { tone },
}: ToastConfigParams<{ tone: StatusTone }>): ReactNode {
  const stripe = { borderColor: usePalette()[tone] };
  return (
    <View
      role="status"
      aria-hidden={!isVisible}
      style={[useSurfaces().card, layout.targetRow, styles.toast, stripe]}
    >
      <Icon name={STATUS_ICONS[tone]} tone={tone} />
      <Text variant="label" style={layout.fill}>
        {text1}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { card: (params) => <ToastCard {...params} /> };

export function ToastHost(): ReactNode {
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={useSafeAreaInsets().top + HEADER_HEIGHT + SPACE.sm}
      visibilityTime={TOAST_DURATION_MS}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: MAX_CONTENT_WIDTH - SPACE.xl,
    paddingHorizontal: ROW_GAP,
    borderLeftWidth: 5,
    borderRadius: RADIUS.control,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.18)',
  },
});
