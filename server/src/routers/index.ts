import type { Router } from '../http/router';
import { adminRouter } from './admin';
import { auctionSalesRouter } from './auction-sales';
import { authRouter } from './auth';
import { healthRouter } from './health';
import { historyReportsRouter } from './history-reports';
import { mediaRouter } from './media';
import { profileRouter } from './profile';
import { qListRouter } from './q-list';
import { syncRouter } from './sync';
import { vinRouter } from './vin';

export const ROUTERS: readonly Router[] = [
  healthRouter,
  authRouter,
  profileRouter,
  syncRouter,
  qListRouter,
  mediaRouter,
  vinRouter,
  historyReportsRouter,
  auctionSalesRouter,
  adminRouter,
];
