import type { AuctionSale } from '@laneworth/core/auctions';
import type { CalendarDate } from '@laneworth/core/calendar';
import { toEpochDay } from '../lib/epoch-day';
import { createRandom } from '../lib/random';
import type { StyleProfile } from '../values/style-profile';
import { createAuctionSampler } from './auction-list';
import { drawSaleResult } from './sale-result';
import { createYearSampler, listYearVolumes, type YearVolume } from './sales-volume';

export function createSaleGenerator(
  profiles: readonly StyleProfile[],
): (date: CalendarDate, saleCount: number) => AuctionSale[] {
  let yearVolumes: YearVolume[] | undefined;

  return (date, saleCount) => {
    yearVolumes ??= listYearVolumes(profiles);
    const years = createYearSampler(yearVolumes, toEpochDay(date));
    if (years.totalWeight === 0) return [];
    const auctions = createAuctionSampler(date);
    const random = createRandom(`auction sales ${date}`);

    return Array.from({ length: saleCount }, (_, saleIndex) => {
      const auction = auctions.drawElement(random);
      const profile = years.drawElement(random).styles.drawElement(random);
      const { mileage, conditionGrade, price } = drawSaleResult(profile, date, random);
      return {
        id: `sample-${date}-${saleIndex + 1}`,
        auctionId: auction.id,
        auctionName: auction.name,
        saleDate: date,
        styleId: profile.style.id,
        vin: null,
        mileage,
        conditionGrade,
        price,
      };
    });
  };
}
