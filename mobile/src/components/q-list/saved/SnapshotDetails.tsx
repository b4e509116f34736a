import { formatMiles } from '@laneworth/core/format';
import type { Snapshot } from '@laneworth/core/q-list';
import { getRegionName } from '@laneworth/core/regions';
import { getMatrix, MILEAGE_NOT_ADJUSTED, MILEAGE_NOT_SET } from '@laneworth/core/valuation';
import { memo, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { commonText } from '../../../i18n/common';
import { savedText } from '../../../i18n/q-list';
import { valuesText } from '../../../i18n/values';
import { listOptionLabels } from '../../../lib/q-list/snapshots';
import { Card } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { LedgerRow } from '../../ui/LedgerRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { FigureSelector } from '../../values/FigureSelector';
import { MatrixExpander } from '../../values/MatrixExpander';

/** All 11 stored figures, their matrices and the inputs. Choosing a figure changes nothing stored. */
export const SnapshotDetails = memo(function SnapshotDetails({
  snapshot,
}: {
  snapshot: Snapshot;
}): ReactNode {
  const { valuation, inputs } = snapshot;
  const [figureKey, setFigureKey] = useState(snapshot.figureKey);
  return (
    <View>
      <SectionHeader
        title={savedText.savedValues}
        caption={snapshot.isSample ? commonText.sampleValues : undefined}
      />
      <View style={layout.tightStack}>
        <FigureSelector valuation={valuation} figureKey={figureKey} onSelect={setFigureKey} />
        <MatrixExpander matrix={getMatrix(valuation, figureKey)} />
        <Card isLedger>
          <LedgerRow
            isFirst
            label={valuesText.mileage}
            detail={valuation.isMileageIgnored ? MILEAGE_NOT_ADJUSTED : null}
            value={inputs.mileage === null ? MILEAGE_NOT_SET : formatMiles(inputs.mileage)}
          />
          <LedgerRow label={valuesText.state} value={getRegionName(inputs.state)} />
          <LedgerRow
            label={valuesText.options}
            value={listOptionLabels(snapshot).join('\n') || savedText.noOptions}
          />
          <LedgerRow
            label={savedText.valueDate}
            value={savedText.formatValueDate(valuation.valueDate)}
          />
        </Card>
      </View>
    </View>
  );
});
