import { type ReactNode, useState } from 'react';
import { type GridSection, listGridRows } from '../../lib/lookup/grid';
import type { LookupStep } from '../../lib/lookup/path';
import { SectionHeader } from '../ui/SectionHeader';
import { StepList } from './StepList';
import { TileRow } from './TileRow';

interface GridStepProps<Value> {
  step: LookupStep;
  columnCount: number;
  listSections: (query: string) => GridSection<Value>[];
  onSelect: (value: Value) => void;
}

export function GridStep<Value extends string | number>({
  step,
  columnCount,
  listSections,
  onSelect,
}: GridStepProps<Value>): ReactNode {
  const [query, setQuery] = useState('');
  return (
    <StepList
      step={step}
      query={query}
      onChangeQuery={setQuery}
      onShowAll={() => setQuery('')}
      items={listGridRows(listSections(query), columnCount)}
      visibleItemCount={10}
      getKey={({ key }) => key}
      renderItem={({ section, values }) => (
        <>
          {section && <SectionHeader title={section.title} caption={section.caption} />}
          <TileRow values={values} columnCount={columnCount} onSelect={onSelect} />
        </>
      )}
    />
  );
}
