import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../components/ui/Button';
import { MessageView } from '../components/ui/MessageView';
import { Page } from '../components/ui/Page';
import { useAccessLevel } from '../hooks/use-account';
import { commonText } from '../i18n/common';
import { ACCESS_ROUTE_NAMES } from '../lib/routes';

export function NotFoundScreen(): ReactNode {
  const homeRoute = `/${ACCESS_ROUTE_NAMES[useAccessLevel()]}`;
  return (
    <Page>
      <MessageView
        icon="compass-outline"
        title={commonText.notFoundTitle}
        message={commonText.notFoundMessage}
      >
        <Button label={commonText.goHome} onPress={() => router.replace(homeRoute)} />
      </MessageView>
    </Page>
  );
}
