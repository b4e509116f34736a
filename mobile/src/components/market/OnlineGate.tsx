import type { ReactNode } from 'react';
import { useIsOffline } from '../../hooks/use-connectivity';
import { commonText } from '../../i18n/common';
import { MessageView } from '../ui/MessageView';
import { PageScrollView } from '../ui/Page';

/** Shows "Needs connection" while offline, and mounts `children` anew when the connection returns. */
export function OnlineGate({
  message,
  children,
}: {
  message: string;
  children: ReactNode;
}): ReactNode {
  if (!useIsOffline()) return children;
  return (
    <PageScrollView>
      <MessageView
        icon="cloud-offline-outline"
        tone="caution"
        title={commonText.needsConnection}
        message={message}
      />
    </PageScrollView>
  );
}
