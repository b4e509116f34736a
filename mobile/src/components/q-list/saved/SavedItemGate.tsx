import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useSavedItem } from '../../../hooks/use-q-list';
import { savedText } from '../../../i18n/q-list';
import { getParam } from '../../../lib/routes';
import type { SavedItem } from '../../../services/q-list/open-q-list';
import { Button } from '../../ui/Button';
import { MessageView } from '../../ui/MessageView';
import { PushedPage } from '../../ui/Page';
import { QueryView } from '../../ui/QueryView';

/** Loads the item that the link's `id` names, and explains a missing one. `children` renders the whole page. */
export function SavedItemGate({
  children,
}: {
  children: (saved: SavedItem) => ReactNode;
}): ReactNode {
  const itemQuery = useSavedItem(getParam(useLocalSearchParams(), 'id') ?? '');
  // A screen that is closing after the deletion of its item shows no message.
  const isFocused = useIsFocused();
  if (itemQuery.data) return children(itemQuery.data);
  return (
    <PushedPage title={savedText.title}>
      <QueryView query={itemQuery}>
        {() =>
          isFocused && (
            <MessageView
              icon="bookmark-outline"
              title={savedText.missingTitle}
              message={savedText.missingMessage}
            >
              <Button label={savedText.openList} onPress={() => router.dismissTo('/q-list')} />
            </MessageView>
          )
        }
      </QueryView>
    </PushedPage>
  );
}
