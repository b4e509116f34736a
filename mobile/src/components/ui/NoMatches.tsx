import type { ReactNode } from 'react';
import { commonText } from '../../i18n/common';
import { Button } from './Button';
import { MessageView } from './MessageView';

/** The empty state of a list that the user narrowed by typing. */
export function NoMatches({ onShowAll }: { onShowAll: () => void }): ReactNode {
  return (
    <MessageView icon="search" title={commonText.noMatchTitle} message={commonText.noMatchMessage}>
      <Button variant="secondary" label={commonText.showAll} onPress={onShowAll} />
    </MessageView>
  );
}
