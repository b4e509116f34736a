import { ADMIN_API_PATH, fileRefusalSchema } from '@laneworth/core/admin';
import { ApiError, errorBodySchema } from '@laneworth/core/errors';
import type { ImportProblem } from '@laneworth/core/imports';
import axios, { type AxiosError, type AxiosRequestConfig, isAxiosError } from 'axios';
import type { z } from 'zod';

const REQUEST_TIMEOUT_MS = 30_000;

/** For requests whose duration grows with the size of a file. */
export const NO_TIMEOUT = 0;

export class FileRefusal extends Error {
  constructor(readonly problems: ImportProblem[]) {
    super('The file was refused.');
  }
}

const client = axios.create({ baseURL: ADMIN_API_PATH, timeout: REQUEST_TIMEOUT_MS });

function toRequestError({ response }: AxiosError): Error {
  const refusal = fileRefusalSchema.safeParse(response?.data);
  if (refusal.success) return new FileRefusal(refusal.data.problems);
  const body = errorBodySchema.safeParse(response?.data);
  if (body.success) return new ApiError(body.data.code, body.data.message);
  if (response?.status === 413) {
    return new Error('A proxy in front of the server refused a file of this size.');
  }
  return new Error('The server did not answer. Check your connection and try again.');
}

export function isUnauthenticated(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'unauthenticated';
}

/** Rejects with an error whose message can be shown to the administrator. */
export async function sendRequest(request: AxiosRequestConfig): Promise<unknown> {
  try {
    return (await client.request(request)).data;
  } catch (error) {
    throw isAxiosError(error) ? toRequestError(error) : error;
  }
}

export async function requestJson<Body>(
  schema: z.ZodType<Body>,
  request: AxiosRequestConfig,
): Promise<Body> {
  const result = schema.safeParse(await sendRequest(request));
  if (result.success) return result.data;
  throw new Error('The answer could not be read. Reload this page.', { cause: result.error });
}
