import { isStale } from '@laneworth/core/calendar';
import { type GuideEntry, MILEAGE_NOT_ADJUSTED } from '@laneworth/core/valuation';
import { commonText } from '../i18n/common';
import { useToday } from './use-foreground';

/** Returns a function that lists what a row must say beside the figure of `entry`. */
export function useFigureCaveats(): (entry: GuideEntry, mileage: number | null) => string[] {
  const today = useToday();
  return ({ mileageRule, valueDate }, mileage) => {
    const caveats = mileage !== null && !mileageRule ? [MILEAGE_NOT_ADJUSTED] : [];
    if (valueDate !== null && isStale(valueDate, today))
      caveats.push(commonText.formatValuesAsOf(valueDate));
    return caveats;
  };
}
