import { formatSignedDollars } from '@laneworth/core/format';
import {
  calculateMatrix,
  type FigureKey,
  formatFigureKey,
  type GuideEntry,
  type ValuationInputs,
} from '@laneworth/core/valuation';
import { formatPowertrain, formatSeriesAndBody } from '@laneworth/core/vehicles';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAlternatives } from '../../hooks/use-alternatives';
import { useFigureCaveats } from '../../hooks/use-figure-caveats';
import { valuesText } from '../../i18n/values';
import { formatAmount } from '../../lib/amounts';
import { createValuesHref } from '../../lib/routes';
import { FigureCaption } from '../lookup/FigureCaption';
import { StyleList } from '../lookup/StyleList';
import { layout } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { QueryView } from '../ui/QueryView';
import { SectionHeader } from '../ui/SectionHeader';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Amount, AmountDifference } from '../vehicle/Amount';

interface StyleSwitchSheetProps {
  entry: GuideEntry;
  vin: string | null;
  inputs: ValuationInputs;
  figureKey: FigureKey;
  onClose: () => void;
}

/** The model's other styles and adjacent years, each priced at the current inputs. */
export function StyleSwitchSheet({
  entry,
  vin,
  inputs,
  figureKey,
  onClose,
}: StyleSwitchSheetProps): ReactNode {
  const alternativesQuery = useAlternatives(entry.style);
  const listCaveats = useFigureCaveats();
  const currentTotal = calculateMatrix(entry, inputs, figureKey).total;

  function openEntry({ style }: GuideEntry): void {
    onClose();
    if (style.id === entry.style.id) return;
    // A VIN encodes its model year, so it does not belong to another year's style.
    router.replace(
      createValuesHref({
        styleId: style.id,
        vin: style.year === entry.style.year ? vin : null,
        inputs,
      }),
    );
  }

  function renderEntry(alternative: GuideEntry): ReactElement {
    const { style } = alternative;
    const isCurrent = style.id === entry.style.id;
    const { total } = calculateMatrix(alternative, inputs, figureKey);
    const difference =
      isCurrent || total === null || currentTotal === null ? null : total - currentTotal;
    return (
      <ListRow
        key={style.id}
        title={
          style.year === entry.style.year
            ? formatSeriesAndBody(style)
            : `${style.year} ${formatSeriesAndBody(style)}`
        }
        details={[formatPowertrain(style), ...listCaveats(alternative, inputs.mileage)]}
        isHighlighted={isCurrent}
        trailingLabel={
          difference === null
            ? formatAmount(total)
            : `${formatAmount(total)}, ${formatSignedDollars(difference)}`
        }
        trailing={
          <View style={layout.alignEnd}>
            <Amount amount={total} />
            {difference !== null && <AmountDifference difference={difference} />}
            {isCurrent && (
              <Text variant="label" tone="accent">
                {valuesText.currentStyle}
              </Text>
            )}
          </View>
        }
        onPress={() => openEntry(alternative)}
      />
    );
  }

  return (
    <Sheet title={valuesText.changeStyle} onClose={onClose} isFullHeight>
      <QueryView query={alternativesQuery}>
        {({ sameYear, adjacentYears }) => (
          <StyleList
            entries={entry.isRetired ? [...sameYear, entry] : sameYear}
            renderEntry={renderEntry}
            header={
              <>
                <FigureCaption
                  text={valuesText.formatDifferenceCaption(formatFigureKey(figureKey))}
                />
                {adjacentYears.length > 0 && <SectionHeader title={valuesText.otherYears} />}
                {adjacentYears.map(renderEntry)}
              </>
            }
          />
        )}
      </QueryView>
    </Sheet>
  );
}
