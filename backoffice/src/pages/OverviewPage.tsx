import type { ReactNode } from 'react';
import { useOverview } from '../api/reports';
import { ActivityCard } from '../components/overview/ActivityCard';
import { CoverageCard } from '../components/overview/CoverageCard';
import { GuideStats } from '../components/overview/GuideStats';
import { PendingCard } from '../components/overview/PendingCard';
import { ValueFileNotice } from '../components/overview/ValueFileNotice';
import { Page } from '../components/shell/Page';
import { QueryView } from '../components/ui/QueryView';

export function OverviewPage(): ReactNode {
  const query = useOverview();
  return (
    <Page title="Overview" caption="What dealers see today, and what needs you">
      <QueryView query={query}>
        {(overview) => (
          <>
            <ValueFileNotice overview={overview} />
            <GuideStats overview={overview} />
            {overview.coverage.length > 0 && <CoverageCard coverage={overview.coverage} />}
            <div className="overview-columns">
              <PendingCard />
              <ActivityCard />
            </div>
          </>
        )}
      </QueryView>
    </Page>
  );
}
