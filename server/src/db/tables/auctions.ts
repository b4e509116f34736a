import type { CalendarDate } from '@laneworth/core/calendar';

export interface AuctionTables {
  auctionSale: AuctionSaleTable;
}

export interface AuctionSaleTable {
  id: string;
  auctionId: string;
  auctionName: string;
  saleDate: CalendarDate;
  /** References `vehicleStyle.number`. */
  styleNumber: number;
  vin: string | null;
  mileage: number;
  conditionGrade: number;
  price: number;
  publicationId: number;
}
