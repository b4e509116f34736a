import {
  dealerSessionSchema,
  profileResponseSchema,
  profileSchema,
} from '@laneworth/core/accounts';
import type { AccountsApi } from '../../ports/accounts-api';
import type { HttpClient } from './http-client';

export function createHttpAccountsApi(http: HttpClient): AccountsApi {
  return {
    requestCode: (email) =>
      http.requestNoContent({ method: 'POST', url: '/auth/code', data: { email } }),
    createSession: (data) =>
      http.requestJson(dealerSessionSchema, { method: 'POST', url: '/auth/session', data }),
    deleteSession: () => http.requestNoContent({ method: 'DELETE', url: '/auth/session' }),
    getProfile: async () =>
      (await http.requestJson(profileResponseSchema, { url: '/profile' })).profile,
    submitRegistration: (data) =>
      http.requestJson(profileSchema, { method: 'POST', url: '/profile', data }),
    deleteAccount: () => http.requestNoContent({ method: 'DELETE', url: '/account' }),
  };
}
