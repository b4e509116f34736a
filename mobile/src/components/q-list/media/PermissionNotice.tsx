import type { ReactNode } from 'react';
import { mediaText } from '../../../i18n/q-list';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

interface PermissionNoticeProps {
  message: string;
  onOpenSettings: () => void;
}

export function PermissionNotice({ message, onOpenSettings }: PermissionNoticeProps): ReactNode {
  return (
    <Notice tone="caution" message={message}>
      <Button
        variant="plain"
        size="small"
        label={mediaText.openSettings}
        onPress={onOpenSettings}
      />
    </Notice>
  );
}
