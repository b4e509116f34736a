import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { createStylesHook } from '../../hooks/use-theme';
import { commonText } from '../../i18n/common';
import { Button } from './Button';
import { layout } from './layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Rendered between the message and the buttons. */
  children?: ReactNode;
}

/** A centered confirmation, open while mounted. */
export function Dialog({
  title,
  message,
  confirmLabel,
  isDestructive,
  isBusy,
  onConfirm,
  onCancel,
  children,
}: DialogProps): ReactNode {
  const styles = useStyles();
  return (
    <Overlay label={title} alignment="center" onClose={onCancel}>
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
        <View style={layout.tightStack}>
          <Text variant="section" role="heading" isCentered>
            {title}
          </Text>
          <Text tone="muted" isCentered>
            {message}
          </Text>
        </View>
        {children}
        <View style={layout.tightStack}>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button variant="secondary" label={commonText.cancel} onPress={onCancel} />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = createStylesHook((palette) => ({
  dialog: {
    flexGrow: 0,
    width: '88%',
    maxWidth: 400,
    maxHeight: '85%',
    backgroundColor: palette.page,
    borderColor: palette.divider,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
  },
  content: { padding: SPACE.lg, gap: SPACE.md },
}));
