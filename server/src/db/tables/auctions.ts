import type { CalendarDate } from '@laneworth/core/calendar';
import type { GeneratedAlways } from 'kysely';

export interface AuctionTables {
  auctionSale: AuctionSaleTable;
}

interface AuctionSaleTable {
  id: string;
  auctionId: string;
  auctionName: string;
  saleDate: CalendarDate;
  /** References `vehicleStyle.number`. */
  styleNumber: number;
  /** The style's make, copied by a trigger. */
  make: GeneratedAlways<string>;
  vin: string | null;
  mileage: number;
  conditionGrade: number;
  price: number;
  publicationId: number;
}
