import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useAuditEvents } from '../../api/reports';
import { formatInstant } from '../../lib/format';
import { Card } from '../ui/Card';
import { QueryView } from '../ui/QueryView';

const MAX_ROW_COUNT = 4;

export function ActivityCard(): ReactNode {
  const query = useAuditEvents();
  return (
    <Card
      title="Recent activity"
      action={
        <Link to="/audit-log" className="button button-plain">
          See all
        </Link>
      }
    >
      <QueryView query={query}>
        {({ events }) => (
          <ul className="ruled-list">
            {events.slice(0, MAX_ROW_COUNT).map(({ id, summary, actor, createdAt }) => (
              <li key={id}>
                <p>{summary}</p>
                <p className="caption">
                  {formatInstant(createdAt)} · {actor}
                </p>
              </li>
            ))}
          </ul>
        )}
      </QueryView>
    </Card>
  );
}
