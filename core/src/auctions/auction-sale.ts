import { z } from 'zod';
import { calendarDateSchema } from '../calendar';

export const auctionSaleSchema = z.object({
  id: z.string(),
  auctionId: z.string(),
  auctionName: z.string(),
  saleDate: calendarDateSchema,
  styleId: z.string(),
  vin: z.string().nullable(),
  mileage: z.int(),
  conditionGrade: z.number().describe('1.0 to 5.0, with one decimal'),
  price: z.int().describe('Whole dollars'),
});

export type AuctionSale = z.infer<typeof auctionSaleSchema>;

const auctionSchema = z.object({ id: z.string(), name: z.string() });

export type Auction = z.infer<typeof auctionSchema>;

export const auctionListSchema = z.object({ auctions: z.array(auctionSchema) });
