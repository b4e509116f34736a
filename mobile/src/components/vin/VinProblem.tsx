import { type TypedVin, VIN_LENGTH } from '@laneworth/core/vin';
import type { ReactNode } from 'react';
import { vinText } from '../../i18n/vin';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

/** Most VINs before 1981 have 9 to 14 characters and end in a serial number. */
const EARLY_VIN_PATTERN = /^.{4,9}\d{5}$/;

/** What is wrong with a typed VIN, if anything. */
export function VinProblem({ typedVin }: { typedVin: TypedVin }): ReactNode {
  switch (typedVin.status) {
    case 'invalidCharacter':
      return <Notice tone="bad" message={vinText.formatInvalidCharacter(typedVin.character)} />;
    case 'forbiddenLetters':
      return <Notice tone="bad" message={vinText.forbiddenLetters} />;
    case 'wrongLength':
      if (typedVin.vin.length > VIN_LENGTH) return <Notice tone="bad" message={vinText.tooLong} />;
      return (
        EARLY_VIN_PATTERN.test(typedVin.vin) && (
          <Text variant="caption" tone="muted">
            {vinText.tooShort}
          </Text>
        )
      );
    case 'valid':
      return (
        !typedVin.isCheckDigitValid && (
          <Notice
            tone="caution"
            title={vinText.checkDigitTitle}
            message={vinText.checkDigitMessage}
          />
        )
      );
  }
}
