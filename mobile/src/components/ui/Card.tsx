import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useSurfaces } from './layout';

interface CardProps extends ViewProps {
  /** Drops the vertical padding, for a card of ledger rows. */
  isLedger?: boolean;
}

export function Card({ isLedger, style, ...props }: CardProps): ReactNode {
  return (
    <View
      style={[useSurfaces().card, isLedger ? styles.ledger : styles.padded, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  padded: { padding: SPACE.md },
  ledger: { paddingHorizontal: SPACE.md },
});
