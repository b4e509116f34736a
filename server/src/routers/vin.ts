import { decodedVinSchema, vinQuerySchema } from '@laneworth/core/vin';
import type { Router } from '../http/router';
import { decodeVin } from '../services/market/vin-decoding';

export const vinRouter: Router = async (app) => {
  app.get(
    '/vin/decode',
    {
      schema: {
        summary: 'The year, make and model of a VIN',
        querystring: vinQuerySchema,
        response: { 200: decodedVinSchema },
      },
    },
    async (request) => decodeVin(request.query.vin),
  );
};
