import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMediaImports } from '../../../hooks/use-media';
import { useQList } from '../../../hooks/use-q-list';
import { commonText } from '../../../i18n/common';
import { mediaText } from '../../../i18n/q-list';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

/** The item's failed imports, one cause at a time. */
export function ImportFailureNotice({ itemId }: { itemId: string }): ReactNode {
  const { importMedia, discardImport } = useQList().importQueue;
  const imports = useMediaImports(itemId);
  const first = imports.find(({ failure }) => failure !== null);
  if (!first?.failure) return null;

  const { message, canRetry } = first.failure;
  const failedImports = imports.filter(
    ({ kind, failure }) => kind === first.kind && failure?.message === message,
  );
  return (
    <Notice
      tone="bad"
      title={mediaText.formatNotSaved(first.kind, failedImports.length)}
      message={message}
    >
      <View>
        {canRetry && (
          <Button
            variant="plain"
            size="small"
            label={commonText.retry}
            onPress={() => failedImports.forEach(importMedia)}
          />
        )}
        <Button
          variant="plainDanger"
          size="small"
          label={canRetry ? mediaText.discard : commonText.close}
          onPress={() => failedImports.forEach(discardImport)}
        />
      </View>
    </Notice>
  );
}
