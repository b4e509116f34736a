import { formatDollars, formatSignedDollars } from '@laneworth/core/format';
import { formatFigureKey, type Matrix } from '@laneworth/core/valuation';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { valuesText } from '../../i18n/values';
import { formatAmount } from '../../lib/amounts';
import { Expander } from '../ui/Expander';
import { layout, useSurfaces } from '../ui/layout';
import { LedgerRow } from '../ui/LedgerRow';
import { getAmountTone, Text } from '../ui/Text';

function MatrixRows({ matrix }: { matrix: Matrix }): ReactNode {
  const surfaces = useSurfaces();
  return (
    <>
      {matrix.lines.map(({ kind, label, detail, amount }, index) => (
        <LedgerRow
          key={index}
          testID={`matrix-${kind}`}
          label={label}
          detail={detail}
          value={kind === 'base' ? formatDollars(amount) : formatSignedDollars(amount)}
          valueTone={kind === 'base' ? 'text' : getAmountTone(amount)}
        />
      ))}
      <View accessible testID="matrix-total" style={[layout.targetRow, surfaces.topRule]}>
        <Text variant="strong" style={layout.fill}>
          {valuesText.total}
        </Text>
        <Text variant={matrix.total === null ? 'label' : 'title'} tone="accent">
          {formatAmount(matrix.total)}
        </Text>
      </View>
    </>
  );
}

/** @param matrix Null while the mileage is invalid. */
export function MatrixExpander({ matrix }: { matrix: Matrix | null }): ReactNode {
  return (
    <Expander
      icon="calculator-outline"
      title={valuesText.matrix}
      summary={matrix ? formatFigureKey(matrix) : valuesText.checkMileage}
    >
      {matrix && <MatrixRows matrix={matrix} />}
    </Expander>
  );
}
