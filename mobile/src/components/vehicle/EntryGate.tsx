import type { GuideEntry } from '@laneworth/core/valuation';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useGuideEntry } from '../../hooks/use-guide';
import { commonText } from '../../i18n/common';
import { valuesText } from '../../i18n/values';
import { createLookupHref } from '../../lib/routes';
import { GuideGate } from '../sync/GuideGate';
import { Button } from '../ui/Button';
import { MessageView } from '../ui/MessageView';
import { PushedPage } from '../ui/Page';
import { QueryView } from '../ui/QueryView';

interface EntryGateProps {
  styleId: string;
  /** The title of the page that shows while there is no entry. */
  title: string;
  /** Renders the whole page. */
  children: (entry: GuideEntry) => ReactNode;
}

/** Loads the style that a link names, and explains an unknown one. */
export function EntryGate({ styleId, title, children }: EntryGateProps): ReactNode {
  const entryQuery = useGuideEntry(styleId);
  if (entryQuery.data && !entryQuery.error) return children(entryQuery.data);
  return (
    <PushedPage title={title}>
      <GuideGate>
        <QueryView query={entryQuery}>
          {() => (
            <MessageView
              icon="help"
              title={valuesText.unknownTitle}
              message={valuesText.unknownMessage}
            >
              <Button
                label={commonText.browse}
                onPress={() => router.replace(createLookupHref())}
              />
            </MessageView>
          )}
        </QueryView>
      </GuideGate>
    </PushedPage>
  );
}
