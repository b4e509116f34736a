import {
  type Decision,
  type DecisionResult,
  decisionResultSchema,
  type RegistrationPage,
  registrationPageSchema,
  type RegistrationQuery,
} from '@laneworth/core/admin';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { requestJson } from './http-client';

export function useRegistrations(
  params: Partial<RegistrationQuery>,
): UseQueryResult<RegistrationPage> {
  return useQuery({
    queryKey: ['registrations', params],
    queryFn: ({ signal }) =>
      requestJson(registrationPageSchema, { url: '/registrations', params, signal }),
    placeholderData: keepPreviousData,
  });
}

export function sendDecision(registrationId: string, data: Decision): Promise<DecisionResult> {
  const url = `/registrations/${registrationId}/decision`;
  return requestJson(decisionResultSchema, { method: 'POST', url, data });
}
