import { formatDollars } from '@laneworth/core/format';
import { calculateValuation, getMatrix, type GuideEntry } from '@laneworth/core/valuation';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { SaveFooter } from '../components/q-list/SaveFooter';
import { Badge } from '../components/ui/Badge';
import { Button } from '../components/ui/Button';
import { layout } from '../components/ui/layout';
import { Notice } from '../components/ui/Notice';
import { PageScrollView, PushedPage } from '../components/ui/Page';
import { Text } from '../components/ui/Text';
import { showToast } from '../components/ui/Toast';
import { AllValuesSheet } from '../components/values/AllValuesSheet';
import { ConditionGuideSheet } from '../components/values/ConditionGuideSheet';
import { FigureSelector } from '../components/values/FigureSelector';
import { HeroCard } from '../components/values/HeroCard';
import { MatrixExpander } from '../components/values/MatrixExpander';
import { Movement } from '../components/values/Movement';
import { OptionChecklist } from '../components/values/OptionChecklist';
import { ResearchActions } from '../components/values/ResearchActions';
import { StyleSwitchSheet } from '../components/values/StyleSwitchSheet';
import { ValuationFields } from '../components/values/ValuationFields';
import { EntryGate } from '../components/vehicle/EntryGate';
import { SampleBadge, ValueDateBadge } from '../components/vehicle/ValueBadges';
import { VehicleIdentity } from '../components/vehicle/VehicleIdentity';
import { useIsPastFirstFrame } from '../hooks/use-first-frame';
import { useLookupRecorder } from '../hooks/use-history';
import { usePreference } from '../hooks/use-preferences';
import { useValuationForm } from '../hooks/use-valuation-form';
import { valuesText } from '../i18n/values';
import { parseValuesParams, type ValuesTarget } from '../lib/routes';

/** Past this scroll offset the hero figure leaves the screen, and the header repeats it. */
const HERO_SCROLL_OFFSET = 110;

type SheetName = 'allValues' | 'conditions' | 'styles';

function VehicleValues({ entry, target }: { entry: GuideEntry; target: ValuesTarget }): ReactNode {
  const { style } = entry;
  const vin = target.vin ?? null;
  const form = useValuationForm(target);
  const { inputs } = form;
  const [figureKey, setFigureKey] = usePreference('figureKey');
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const [isHeroHidden, setIsHeroHidden] = useState(false);
  const isPastFirstFrame = useIsPastFirstFrame();
  useLookupRecorder(style, vin, inputs);

  const valuation = useMemo(() => inputs && calculateValuation(entry, inputs), [entry, inputs]);
  const matrix = valuation && getMatrix(valuation, figureKey);
  const total = matrix?.total ?? null;
  const closeSheet = (): void => setOpenSheet(null);

  function openStyleSheet(): void {
    if (inputs) setOpenSheet('styles');
    else showToast(valuesText.checkMileage, 'caution');
  }

  return (
    <PushedPage
      title={valuesText.title}
      accessory={
        isHeroHidden &&
        total !== null && (
          <Text variant="title" tone="accent">
            {formatDollars(total)}
          </Text>
        )
      }
    >
      <PageScrollView
        contentContainerStyle={[layout.listContent, layout.tightStack]}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsHeroHidden(nativeEvent.contentOffset.y > HERO_SCROLL_OFFSET)
        }
      >
        <VehicleIdentity vehicle={style} vin={vin}>
          <Button
            variant="plain"
            size="small"
            label={valuesText.change}
            accessibilityLabel={valuesText.changeStyle}
            onPress={openStyleSheet}
          />
        </VehicleIdentity>
        {entry.isRetired && <Notice tone="caution" message={valuesText.retiredMessage} />}
        <HeroCard
          valuation={valuation}
          figureKey={figureKey}
          caption={<Movement styleId={style.id} figureKey={figureKey} />}
        >
          <ValueDateBadge valueDate={entry.valueDate} />
          <SampleBadge />
          {style.isProvisional && <Badge tone="caution" label={valuesText.provisional} />}
        </HeroCard>
        <FigureSelector valuation={valuation} figureKey={figureKey} onSelect={setFigureKey} />
        <ValuationFields entry={entry} form={form} />
        {isPastFirstFrame && (
          <>
            <OptionChecklist
              options={entry.options}
              selectedCodes={form.optionCodes}
              onToggle={form.toggleOption}
            />
            <MatrixExpander matrix={matrix} />
            <View style={layout.columns}>
              <Button
                variant="secondary"
                size="small"
                icon="grid-outline"
                label={valuesText.allValues}
                onPress={() => setOpenSheet('allValues')}
                style={layout.fill}
              />
              <Button
                variant="secondary"
                size="small"
                icon="help-circle-outline"
                label={valuesText.conditionGuide}
                onPress={() => setOpenSheet('conditions')}
                style={layout.fill}
              />
            </View>
            <ResearchActions styleId={style.id} vin={vin} inputs={inputs} />
          </>
        )}
      </PageScrollView>
      <SaveFooter
        entry={entry}
        vin={vin}
        inputs={inputs}
        valuation={valuation}
        figureKey={figureKey}
      />
      {openSheet === 'allValues' && (
        <AllValuesSheet
          valuation={valuation}
          figureKey={figureKey}
          onSelect={setFigureKey}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'conditions' && <ConditionGuideSheet onClose={closeSheet} />}
      {openSheet === 'styles' && inputs && (
        <StyleSwitchSheet
          entry={entry}
          vin={vin}
          inputs={inputs}
          figureKey={figureKey}
          onClose={closeSheet}
        />
      )}
    </PushedPage>
  );
}

export function ValuesScreen(): ReactNode {
  const target = parseValuesParams(useLocalSearchParams());
  return (
    <EntryGate styleId={target.styleId} title={valuesText.title}>
      {(entry) => <VehicleValues key={JSON.stringify(target)} entry={entry} target={target} />}
    </EntryGate>
  );
}
