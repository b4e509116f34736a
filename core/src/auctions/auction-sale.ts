import type { CalendarDate } from '../calendar';

export interface AuctionSale {
  id: string;
  auctionId: string;
  auctionName: string;
  saleDate: CalendarDate;
  styleId: string;
  vin: string | null;
  mileage: number;
  /** 1.0 to 5.0, with one decimal. */
  conditionGrade: number;
  /** Whole dollars. */
  price: number;
}
