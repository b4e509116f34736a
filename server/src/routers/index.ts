import type { Router } from '../http/router';
import { authRouter } from './auth';
import { healthRouter } from './health';
import { profileRouter } from './profile';
import { syncRouter } from './sync';

export const ROUTERS: readonly Router[] = [healthRouter, authRouter, profileRouter, syncRouter];
