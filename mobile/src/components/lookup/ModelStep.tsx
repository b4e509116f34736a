import { VEHICLE_CLASSES, type VehicleClass } from '@laneworth/core/vehicles';
import { type ReactNode, useState } from 'react';
import { useModels } from '../../hooks/use-guide';
import { lookupText } from '../../i18n/lookup';
import { formatAmountRange } from '../../lib/amounts';
import { filterByText } from '../../lib/search/text-filter';
import type { ModelSummary } from '../../services/guide/guide-types';
import { Chip, ChipRow } from '../ui/Chip';
import { ListRow } from '../ui/ListRow';
import { QueryView } from '../ui/QueryView';
import { VehicleSilhouette } from '../vehicle/VehicleSilhouette';
import { FigureCaption } from './FigureCaption';
import { StepList } from './StepList';

type ClassFilter = VehicleClass | 'all';

interface ModelStepProps {
  year: number;
  make: string;
  onSelect: (model: string) => void;
}

function ModelList({
  models,
  onSelect,
}: { models: readonly ModelSummary[] } & Pick<ModelStepProps, 'onSelect'>): ReactNode {
  const [query, setQuery] = useState('');
  const [classFilter, setClassFilter] = useState<ClassFilter>('all');

  const availableClasses = VEHICLE_CLASSES.filter((vehicleClass) =>
    models.some(({ classes }) => classes.includes(vehicleClass)),
  );
  const visibleModels = filterByText(models, query, ({ model }) => [model]).filter(
    ({ classes }) => classFilter === 'all' || classes.includes(classFilter),
  );

  function clearFilters(): void {
    setQuery('');
    setClassFilter('all');
  }

  const chips = (['all', ...availableClasses] as const).map((value) => (
    <Chip
      key={value}
      text={lookupText.classes[value]}
      isSelected={value === classFilter}
      onPress={() => setClassFilter(value)}
    />
  ));

  return (
    <StepList
      step="model"
      query={query}
      onChangeQuery={setQuery}
      onShowAll={clearFilters}
      filters={
        availableClasses.length > 1 && <ChipRow label={lookupText.classFilter}>{chips}</ChipRow>
      }
      header={<FigureCaption />}
      items={visibleModels}
      visibleItemCount={8}
      getKey={({ model }) => model}
      renderItem={({
        model,
        classes: [vehicleClass = 'car'],
        bodyStyle,
        styleCount,
        valueRange,
      }) => (
        <ListRow
          title={model}
          details={[
            `${lookupText.formatStyleCount(styleCount)} · ${formatAmountRange(valueRange)}`,
          ]}
          leading={<VehicleSilhouette bodyStyle={bodyStyle} vehicleClass={vehicleClass} />}
          onPress={() => onSelect(model)}
        />
      )}
    />
  );
}

export function ModelStep({ year, make, onSelect }: ModelStepProps): ReactNode {
  return (
    <QueryView query={useModels(year, make)}>
      {(models) => <ModelList models={models} onSelect={onSelect} />}
    </QueryView>
  );
}
