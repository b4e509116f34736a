import { type ReactNode, useState } from 'react';
import { useUserServices } from '../../hooks/use-services';
import { lookupText } from '../../i18n/lookup';
import type { GridSection } from '../../lib/lookup/grid';
import { filterByText } from '../../lib/search/text-filter';
import { GridStep } from './GridStep';

interface MakeStepProps {
  makes: readonly string[];
  onSelect: (make: string) => void;
}

export function MakeStep({ makes, onSelect }: MakeStepProps): ReactNode {
  // Read once, so that the list has not moved when the user comes back to it.
  const [recentMakes] = useState(useUserServices().preferences.getState().recentMakes);

  function listSections(query: string): GridSection<string>[] {
    return [
      {
        title: lookupText.recentMakes,
        values: query === '' ? recentMakes.filter((make) => makes.includes(make)) : [],
      },
      { title: lookupText.allMakes, values: filterByText(makes, query, (make) => [make]) },
    ];
  }

  return <GridStep step="make" columnCount={2} listSections={listSections} onSelect={onSelect} />;
}
