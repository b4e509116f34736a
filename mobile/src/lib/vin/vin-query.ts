import { FIRST_MODEL_YEAR } from '@laneworth/core/vehicles';
import { isUnambiguousVin, resemblesVin } from '@laneworth/core/vin';
import { searchCatalog } from '../search/search-catalog';
import type { SearchIndex } from '../search/search-index';

/** Whether Home's search field holds a VIN, or the start of one, instead of a vehicle's name. */
export function isVinQuery(index: SearchIndex | undefined, query: string): boolean {
  if (isUnambiguousVin(query)) return true;
  return index !== undefined && resemblesVin(query) && searchCatalog(index, query).length === 0;
}

/** Whether every year in `query` precedes the guide's first. A series can be named "1958". */
export function hasUncoveredYear(query: string): boolean {
  const years = query.match(/\b(19|20)\d\d\b/g);
  return years !== null && years.every((year) => Number(year) < FIRST_MODEL_YEAR);
}
