import type { ReactNode } from 'react';
import { useModelEntries } from '../../hooks/use-guide';
import type { LookupPath } from '../../lib/lookup/path';
import { QueryView } from '../ui/QueryView';
import { StyleRow } from '../vehicle/StyleRow';
import { FigureCaption } from './FigureCaption';
import { StyleList } from './StyleList';

interface StyleStepProps extends Required<LookupPath> {
  query?: string;
  vin?: string | null;
}

export function StyleStep({ year, make, model, query, vin }: StyleStepProps): ReactNode {
  return (
    <QueryView query={useModelEntries(year, make, model)}>
      {(entries) => (
        <StyleList
          entries={entries}
          initialQuery={query}
          header={<FigureCaption />}
          renderEntry={(entry) => <StyleRow entry={entry} vin={vin} />}
        />
      )}
    </QueryView>
  );
}
