import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, ROW_GAP, type StatusTone } from '../../constants/theme';
import { usePalette } from '../../hooks/use-theme';
import { getErrorMessage } from '../../lib/errors';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

export const STATUS_ICONS: Record<StatusTone, IconName> = {
  accent: 'information-circle',
  good: 'checkmark-circle',
  caution: 'warning',
  bad: 'alert-circle',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: StatusTone;
  /** A trailing action. */
  children?: ReactNode;
}

export function Notice({ message, title, tone = 'accent', children }: NoticeProps): ReactNode {
  return (
    <View
      role="alert"
      style={[layout.targetRow, styles.notice, { backgroundColor: usePalette()[`${tone}Tint`] }]}
    >
      <Icon name={STATUS_ICONS[tone]} tone={tone} />
      <View style={layout.fill}>
        {title !== undefined && <Text variant="label">{title}</Text>}
        <Text variant={title === undefined ? 'label' : 'caption'}>{message}</Text>
      </View>
      {children}
    </View>
  );
}

/** Renders nothing while `error` is null. */
export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  return error ? <Notice tone="bad" message={getErrorMessage(error)} /> : null;
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: ROW_GAP, borderRadius: RADIUS.control },
});
