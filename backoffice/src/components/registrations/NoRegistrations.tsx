import type { RegistrationPage } from '@laneworth/core/admin';
import { SearchX, Users } from 'lucide-react';
import type { ReactNode } from 'react';
import { Button } from '../ui/Button';
import { MessageView } from '../ui/MessageView';

interface NoRegistrationsProps extends Pick<RegistrationPage, 'statusCounts'> {
  isSearching: boolean;
  onShowAll: () => void;
}

export function NoRegistrations({
  statusCounts,
  isSearching,
  onShowAll,
}: NoRegistrationsProps): ReactNode {
  if (Object.values(statusCounts).some((count) => count > 0)) {
    const message = `There are ${isSearching ? 'matches' : 'registrations'} with another status.`;
    return (
      <MessageView icon={Users} title="None with this status" message={message}>
        <Button onClick={onShowAll}>Show all</Button>
      </MessageView>
    );
  }
  if (isSearching) {
    return (
      <MessageView
        icon={SearchX}
        title="No matches"
        message="Try part of a name, a dealership, an email or a license."
      />
    );
  }
  return (
    <MessageView
      icon={Users}
      title="No registrations yet"
      message="Dealers appear here when they register in the app."
    />
  );
}
