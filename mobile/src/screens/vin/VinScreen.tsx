import type { GuideEntry } from '@laneworth/core/valuation';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { GuideGate } from '../../components/sync/GuideGate';
import { PageScrollView, PushedPage } from '../../components/ui/Page';
import { QueryView } from '../../components/ui/QueryView';
import { UnmatchedVin } from '../../components/vin/UnmatchedVin';
import { VinForm } from '../../components/vin/VinForm';
import { VinMatches } from '../../components/vin/VinMatches';
import { useVinMatches, useVinOpener } from '../../hooks/use-vin';
import { vinText } from '../../i18n/vin';
import { getParam, getVinParam } from '../../lib/routes';
import { createVinResultHref } from '../../lib/vin/routes';

function VinResult({ vin }: { vin: string }): ReactNode {
  const matchesQuery = useVinMatches(vin);
  const hasSeveralMatches = (matchesQuery.data?.length ?? 0) > 1;

  function renderMatches(entries: GuideEntry[]): ReactNode {
    if (entries.length === 0) return <UnmatchedVin vin={vin} />;
    if (entries.length === 1) return <Redirect href={createVinResultHref(vin, entries)} />;
    return <VinMatches vin={vin} entries={entries} />;
  }

  return (
    <PushedPage title={hasSeveralMatches ? vinText.matchesTitle : vinText.title}>
      <GuideGate>
        <QueryView query={matchesQuery}>{renderMatches}</QueryView>
      </GuideGate>
    </PushedPage>
  );
}

/** Resolves the link's VIN, or lets the user correct one that is malformed. */
export function VinScreen(): ReactNode {
  const params = useLocalSearchParams();
  const openVin = useVinOpener('replace');
  const vin = getVinParam(params);
  if (vin) return <VinResult vin={vin} />;
  return (
    <PushedPage title={vinText.title}>
      <PageScrollView>
        <VinForm initialText={getParam(params, 'vin')} onSubmit={openVin} />
      </PageScrollView>
    </PushedPage>
  );
}
