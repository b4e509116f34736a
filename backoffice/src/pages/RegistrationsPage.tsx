import type { RegistrationQuery } from '@laneworth/core/admin';
import { type ReactNode, useState } from 'react';
import { useRegistrations } from '../api/registrations';
import { DecisionDialog, type Review } from '../components/registrations/DecisionDialog';
import { NoRegistrations } from '../components/registrations/NoRegistrations';
import { RegistrationRow } from '../components/registrations/RegistrationRow';
import { StatusFilter } from '../components/registrations/StatusFilter';
import { Page } from '../components/shell/Page';
import { Pager } from '../components/ui/Pager';
import { QueryView } from '../components/ui/QueryView';
import { SearchField } from '../components/ui/SearchField';

const INITIAL_FILTER: RegistrationQuery = { search: '', status: 'pending', pageIndex: 0 };

export function RegistrationsPage(): ReactNode {
  const [filter, setFilter] = useState(INITIAL_FILTER);
  const [review, setReview] = useState<Review | null>(null);
  const query = useRegistrations(filter);

  function updateFilter(change: Partial<RegistrationQuery>): void {
    setFilter({ ...filter, pageIndex: 0, ...change });
  }

  // A decision can remove the last row of the last page.
  const isPageEmpty = !query.isPlaceholderData && query.data?.registrations.length === 0;
  if (isPageEmpty && !query.isFetching && filter.pageIndex > 0) {
    updateFilter({ pageIndex: filter.pageIndex - 1 });
  }

  return (
    <Page title="Registrations" caption="Check each dealer’s license before opening the guide">
      <div className="row spread">
        <StatusFilter
          value={filter.status}
          counts={query.data?.statusCounts}
          onChange={(status) => updateFilter({ status })}
        />
        <SearchField
          label="Search name, dealership, email or license"
          value={filter.search}
          onChange={(search) => updateFilter({ search })}
        />
      </div>
      <div className="card stack">
        <QueryView query={query}>
          {({ registrations, totalCount, statusCounts }) =>
            totalCount === 0 ? (
              <NoRegistrations
                statusCounts={statusCounts}
                isSearching={filter.search !== ''}
                onShowAll={() => updateFilter({ status: undefined })}
              />
            ) : (
              <ul className="ruled-list" aria-label="Registrations">
                {registrations.map((registration) => (
                  <RegistrationRow
                    key={registration.id}
                    registration={registration}
                    onAction={(action) => setReview({ registration, action })}
                    onFindLicense={() =>
                      updateFilter({ search: registration.licenseNumber, status: undefined })
                    }
                  />
                ))}
              </ul>
            )
          }
        </QueryView>
      </div>
      <Pager
        pageIndex={filter.pageIndex}
        totalCount={query.data?.totalCount ?? 0}
        onChange={(pageIndex) => updateFilter({ pageIndex })}
      />
      {review && <DecisionDialog review={review} onClose={() => setReview(null)} />}
    </Page>
  );
}
