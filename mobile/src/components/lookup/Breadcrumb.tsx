import type { Nameplate } from '@laneworth/core/vehicles';
import { type ReactNode, useState } from 'react';
import { commonText } from '../../i18n/common';
import { lookupText } from '../../i18n/lookup';
import {
  listFieldValues,
  type LookupPath,
  PATH_FIELDS,
  type PathField,
} from '../../lib/lookup/path';
import { Badge } from '../ui/Badge';
import { Chip, ChipRow } from '../ui/Chip';
import { PickerSheet } from '../ui/PickerSheet';

interface BreadcrumbProps {
  nameplates: readonly Nameplate[];
  path: LookupPath;
  vin?: string | null;
  onChange: (changes: LookupPath) => void;
}

export function Breadcrumb({ nameplates, path, vin, onChange }: BreadcrumbProps): ReactNode {
  const [openField, setOpenField] = useState<PathField | null>(null);
  const pickedFields = PATH_FIELDS.filter((field) => path[field] !== undefined);
  if (pickedFields.length === 0 && !vin) return null;

  return (
    <>
      <ChipRow label={lookupText.breadcrumb}>
        {pickedFields.map((field) => {
          const text = String(path[field]);
          return (
            <Chip
              key={field}
              text={text}
              label={lookupText.formatChangePick(field, text)}
              isMenu
              onPress={() => setOpenField(field)}
            />
          );
        })}
        {vin ? <Badge label={commonText.formatVin(vin)} /> : null}
      </ChipRow>
      {openField && (
        <PickerSheet
          title={lookupText.titles[openField]}
          choices={listFieldValues(nameplates, path, openField).map((value) => ({
            value,
            label: String(value),
            keyword: typeof value === 'number' ? String(value).slice(2) : undefined,
          }))}
          value={path[openField]}
          onSelect={(value) => {
            if (value !== path[openField]) onChange({ [openField]: value });
          }}
          onClose={() => setOpenField(null)}
        />
      )}
    </>
  );
}
