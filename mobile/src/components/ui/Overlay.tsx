import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { createStylesHook } from '../../hooks/use-theme';

interface OverlayProps {
  label: string;
  alignment: 'center' | 'flex-end';
  onClose: () => void;
  children: ReactNode;
}

/** The modal layer and scrim under a sheet or a dialog. It is open while mounted. */
export function Overlay({ label, alignment, onClose, children }: OverlayProps): ReactNode {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { justifyContent: alignment }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onClose()}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook((palette) => ({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: palette.scrim },
  backdrop: { outlineWidth: 0, outlineStyle: 'solid' },
}));
