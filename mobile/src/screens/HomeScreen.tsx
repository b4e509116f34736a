import { router } from 'expo-router';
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
import { useApprovedAccount } from '../hooks/use-account';
import { useSearchIndex } from '../hooks/use-search';
import { commonText } from '../i18n/common';
import { homeText } from '../i18n/home';
import { createLookupHref } from '../lib/routes';
import { searchCatalog } from '../lib/search/search-catalog';

function HomeShortcuts(): ReactNode {
  return (
    <>
      <View style={layout.tightStack}>
        <Button
          variant="secondary"
          icon="car-outline"
          label={commonText.browse}
          onPress={() => router.push(createLookupHref())}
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

  function openBestResult(): void {
    const [bestResult] = indexQuery.data ? searchCatalog(indexQuery.data, query) : [];
    if (bestResult) router.push(createLookupHref(bestResult.target));
  }

  return (
    <>
      <SearchField
        label={homeText.searchLabel}
        placeholder={homeText.searchPlaceholder}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={openBestResult}
      />
      {query.trim() === '' ? (
        <HomeShortcuts />
      ) : (
        <QueryView query={indexQuery}>
          {(index) => <SearchResults index={index} query={query} />}
        </QueryView>
      )}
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
