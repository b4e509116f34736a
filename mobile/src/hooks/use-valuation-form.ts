import type { RegionCode } from '@laneworth/core/regions';
import { mileageTextSchema, type ValuationInputs } from '@laneworth/core/valuation';
import { useCallback, useMemo, useState } from 'react';
import type { ValuesTarget } from '../lib/routes';
import { useDefaultState } from './use-preferences';
import { useUserServices } from './use-services';

export interface ValuationForm {
  /** Null while the mileage text is invalid, so that no figure can be computed from it. */
  inputs: ValuationInputs | null;
  mileageText: string;
  mileageError: string | undefined;
  state: RegionCode;
  optionCodes: readonly string[];
  setMileageText: (text: string) => void;
  setState: (state: RegionCode) => void;
  toggleOption: (code: string) => void;
}

/** Starts from the link's inputs, else the last lookup of the same VIN, else the defaults. */
export function useValuationForm({ vin, inputs: linkedInputs }: ValuesTarget): ValuationForm {
  const { history } = useUserServices();
  const defaultState = useDefaultState();
  const [initial] = useState(
    () => linkedInputs ?? history.getState().lookups.find((lookup) => vin && lookup.vin === vin),
  );
  const [mileageText, setMileageText] = useState(String(initial?.mileage ?? ''));
  const [state, setState] = useState(initial?.state ?? defaultState);
  const [optionCodes, setOptionCodes] = useState(initial?.optionCodes ?? []);

  const toggleOption = useCallback((code: string) => {
    setOptionCodes((codes) =>
      codes.includes(code) ? codes.filter((other) => other !== code) : [...codes, code],
    );
  }, []);

  const { data: mileage, error } = mileageTextSchema.safeParse(mileageText);
  const inputs = useMemo(
    () => (mileage === undefined ? null : { mileage, state, optionCodes }),
    [mileage, state, optionCodes],
  );
  const mileageError = error?.issues[0]?.message;

  return {
    inputs,
    mileageText,
    mileageError,
    state,
    optionCodes,
    setMileageText,
    setState,
    toggleOption,
  };
}
