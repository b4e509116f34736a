import { SearchX } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useAuditEvents } from '../api/reports';
import { AuditRow } from '../components/audit/AuditRow';
import { Page } from '../components/shell/Page';
import { MessageView } from '../components/ui/MessageView';
import { Pager } from '../components/ui/Pager';
import { QueryView } from '../components/ui/QueryView';
import { SearchField } from '../components/ui/SearchField';

export function AuditLogPage(): ReactNode {
  const [filter, setFilter] = useState({ search: '', pageIndex: 0 });
  const query = useAuditEvents(filter);
  return (
    <Page title="Audit log" caption="Who did what, newest first">
      <div className="row">
        <SearchField
          label="Search people, files and actions"
          value={filter.search}
          onChange={(search) => setFilter({ search, pageIndex: 0 })}
        />
      </div>
      <div className="card stack">
        <QueryView query={query}>
          {({ events }) =>
            events.length === 0 ? (
              <MessageView
                icon={SearchX}
                title="No matches"
                message="Try an email, a dealer’s name or a file name."
              />
            ) : (
              <ul className="ruled-list" aria-label="Events">
                {events.map((event) => (
                  <AuditRow key={event.id} event={event} />
                ))}
              </ul>
            )
          }
        </QueryView>
      </div>
      <Pager
        pageIndex={filter.pageIndex}
        totalCount={query.data?.totalCount ?? 0}
        onChange={(pageIndex) => setFilter({ ...filter, pageIndex })}
      />
    </Page>
  );
}
