import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { DataStatus } from '../components/home/DataStatus';
import { RecentLookups } from '../components/home/RecentLookups';
import { SearchResults } from '../components/home/SearchResults';
import { GuideGate } from '../components/sync/GuideGate';
import { SyncActivity } from '../components/sync/SyncActivity';
import { Button } from '../components/ui/Button';
import { layout } from '../components/ui/layout';
import { PageScrollView, TabPage } from '../components/ui/Page';
import { QueryView } from '../components/ui/QueryView';
import { SearchField } from '../components/ui/SearchField';
import { EarlyYearNotice } from '../components/vin/EarlyYearNotice';
import { submitTypedVin, TypedVinPanel } from '../components/vin/TypedVinPanel';
import { useApprovedAccount } from '../hooks/use-account';
import { useSearchIndex } from '../hooks/use-search';
import { useVinOpener } from '../hooks/use-vin';
import { commonText } from '../i18n/common';
import { homeText } from '../i18n/home';
import { scannerText } from '../i18n/scanner';
import { pushRoute } from '../lib/navigation';
import { createLookupHref } from '../lib/routes';
import { searchCatalog } from '../lib/search/search-catalog';
import { SCANNER_HREF } from '../lib/vin/routes';
import { isVinQuery } from '../lib/vin/vin-query';

function HomeShortcuts(): ReactNode {
  return (
    <>
      <View style={layout.tightStack}>
        <Button
          size="large"
          icon="scan"
          label={scannerText.title}
          onPress={() => pushRoute(SCANNER_HREF)}
        />
        <Button
          variant="secondary"
          icon="car-outline"
          label={commonText.browse}
          onPress={() => pushRoute(createLookupHref())}
        />
      </View>
      <SyncActivity />
      <RecentLookups />
    </>
  );
}

function HomeSearch(): ReactNode {
  const [query, setQuery] = useState('');
  const indexQuery = useSearchIndex();
  const openVin = useVinOpener('push');
  const isVin = isVinQuery(indexQuery.data, query);

  function openBestResult(): void {
    const [bestResult] = indexQuery.data ? searchCatalog(indexQuery.data, query) : [];
    if (bestResult) pushRoute(createLookupHref(bestResult.target));
  }

  function renderBody(): ReactNode {
    if (query.trim() === '') return <HomeShortcuts />;
    if (isVin) return <TypedVinPanel text={query} onChangeText={setQuery} onSubmit={openVin} />;
    return (
      <>
        <EarlyYearNotice query={query} />
        <QueryView query={indexQuery}>
          {(index) => <SearchResults index={index} query={query} />}
        </QueryView>
      </>
    );
  }

  return (
    <>
      <SearchField
        label={homeText.searchLabel}
        placeholder={homeText.searchPlaceholder}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={isVin ? () => submitTypedVin(query, openVin) : openBestResult}
      />
      {renderBody()}
    </>
  );
}

export function HomeScreen(): ReactNode {
  const { profile } = useApprovedAccount();
  return (
    <TabPage title={homeText.formatGreeting(profile.fullName)} caption={profile.dealershipName}>
      <GuideGate>
        <PageScrollView contentContainerStyle={layout.listContent}>
          <DataStatus />
          <HomeSearch />
        </PageScrollView>
      </GuideGate>
    </TabPage>
  );
}
