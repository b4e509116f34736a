import type { ReactNode } from 'react';
import { ImportPanel } from '../components/imports/ImportPanel';
import { Page } from '../components/shell/Page';

export function ValuesPage(): ReactNode {
  return (
    <Page title="Values" caption="Publish today’s file, correct a past day, or roll back">
      <ImportPanel kind="values" />
    </Page>
  );
}
