import type { Nameplate } from '@laneworth/core/vehicles';
import { useLocalSearchParams } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Breadcrumb } from '../components/lookup/Breadcrumb';
import { MakeStep } from '../components/lookup/MakeStep';
import { ModelStep } from '../components/lookup/ModelStep';
import { StyleStep } from '../components/lookup/StyleStep';
import { YearStep } from '../components/lookup/YearStep';
import { GuideGate } from '../components/sync/GuideGate';
import { PushedPage } from '../components/ui/Page';
import { QueryView } from '../components/ui/QueryView';
import { Text } from '../components/ui/Text';
import { SPACE } from '../constants/theme';
import { useNameplates } from '../hooks/use-guide';
import { useLookupOpener } from '../hooks/use-guide-navigation';
import { lookupText } from '../i18n/lookup';
import {
  filterNameplates,
  getLookupStep,
  listNames,
  listYears,
  LOOKUP_STEPS,
  type LookupPath,
  resolveLookupPath,
} from '../lib/lookup/path';
import { type LookupTarget, parseLookupParams } from '../lib/routes';
import { listMatchingYears } from '../lib/search/match-nameplate';

const Drilldown = memo(function Drilldown({
  nameplates,
  query,
  vin,
  ...requestedPath
}: LookupTarget & { nameplates: readonly Nameplate[] }): ReactNode {
  const openLookup = useLookupOpener();
  const path = resolveLookupPath(nameplates, requestedPath);
  const step = getLookupStep(path);

  function openPath(changes: LookupPath): void {
    const nextPath = resolveLookupPath(nameplates, { ...path, ...changes });
    void openLookup({ ...nextPath, vin, query: nextPath.model === path.model ? query : undefined });
  }

  function renderStep({ year, make, model }: LookupPath): ReactNode {
    const matches = filterNameplates(nameplates, path);
    if (year === undefined) {
      const years = listYears(
        query
          ? matches.map((nameplate) => ({ years: listMatchingYears(nameplate, query) }))
          : matches,
      );
      return <YearStep years={years} onSelect={(value) => openPath({ year: value })} />;
    }
    if (make === undefined)
      return (
        <MakeStep
          makes={listNames(matches, 'make')}
          onSelect={(value) => openPath({ make: value })}
        />
      );
    if (model === undefined)
      return <ModelStep year={year} make={make} onSelect={(value) => openPath({ model: value })} />;
    return <StyleStep year={year} make={make} model={model} query={query} vin={vin} />;
  }

  const progress = lookupText.formatStep(LOOKUP_STEPS.indexOf(step) + 1, LOOKUP_STEPS.length);
  return (
    <PushedPage
      title={lookupText.titles[step]}
      accessory={
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.2}>
          {progress}
        </Text>
      }
    >
      <View style={styles.body}>
        <Breadcrumb nameplates={nameplates} path={path} vin={vin} onChange={openPath} />
        {renderStep(path)}
      </View>
    </PushedPage>
  );
});

export function LookupScreen(): ReactNode {
  const target = parseLookupParams(useLocalSearchParams());
  const nameplatesQuery = useNameplates();
  if (nameplatesQuery.data?.length)
    return <Drilldown nameplates={nameplatesQuery.data} {...target} />;
  return (
    <PushedPage title={lookupText.title}>
      <GuideGate>
        <QueryView query={nameplatesQuery}>{() => null}</QueryView>
      </GuideGate>
    </PushedPage>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, paddingTop: SPACE.sm },
});
