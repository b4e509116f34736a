import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { UserCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useRegistrations } from '../../api/registrations';
import { Card } from '../ui/Card';
import { MessageView } from '../ui/MessageView';
import { QueryView } from '../ui/QueryView';

const MAX_ROW_COUNT = 5;

export function PendingCard(): ReactNode {
  const query = useRegistrations({ status: 'pending' });
  return (
    <Card
      title="Waiting for review"
      action={
        <Link to="/registrations" className="button button-plain">
          Review
        </Link>
      }
    >
      <QueryView query={query}>
        {({ registrations }) =>
          registrations.length === 0 ? (
            <MessageView
              icon={UserCheck}
              title="Nobody is waiting"
              message="Dealers appear here when they register in the app."
            />
          ) : (
            <ul className="ruled-list">
              {registrations.slice(0, MAX_ROW_COUNT).map((registration) => (
                <li key={registration.id} className="row spread">
                  <div className="fill">
                    <strong>{registration.fullName}</strong>
                    <p className="caption">
                      {registration.dealershipName}, {registration.state}
                    </p>
                  </div>
                  <span className="caption">
                    {formatDistanceToNowStrict(registration.createdAt)} ago
                  </span>
                </li>
              ))}
            </ul>
          )
        }
      </QueryView>
    </Card>
  );
}
