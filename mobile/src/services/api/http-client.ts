import { ApiError, errorBodySchema } from '@laneworth/core/errors';
import axios, { type AxiosInstance, type AxiosRequestConfig, isAxiosError } from 'axios';
import type { z } from 'zod';
import { ConnectionError } from '../../lib/errors';

export const REQUEST_TIMEOUT_MS = 20_000;

/** Each method rejects with an `ApiError` for the API's own refusal, else a `ConnectionError`. */
export interface HttpClient {
  requestJson: <Body>(schema: z.ZodType<Body>, request: AxiosRequestConfig) => Promise<Body>;
  requestBytes: (request: AxiosRequestConfig) => Promise<Uint8Array<ArrayBuffer>>;
  requestNoContent: (request: AxiosRequestConfig) => Promise<void>;
}

export interface HttpClientOptions {
  baseUrl: string;
  getToken: () => string | null;
  timeoutMs?: number;
}

function parseRefusal(data: unknown, isBinary: boolean): ApiError | null {
  try {
    const json: unknown = isBinary
      ? JSON.parse(new TextDecoder().decode(data as ArrayBuffer))
      : data;
    const { code, message } = errorBodySchema.parse(json);
    return new ApiError(code, message);
  } catch {
    return null;
  }
}

function rethrowRequestError(cause: unknown): never {
  if (!isAxiosError(cause)) throw cause;
  const refusal = parseRefusal(cause.response?.data, cause.config?.responseType === 'arraybuffer');
  // The Axios error is not kept as `cause`, because its config holds the session token.
  throw refusal ?? new ConnectionError(`request to ${cause.config?.url} failed: ${cause.message}`);
}

export function createHttpClient({
  baseUrl,
  getToken,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: HttpClientOptions): HttpClient {
  const client: AxiosInstance = axios.create({ baseURL: baseUrl, timeout: timeoutMs });

  async function sendRequest<Data>(request: AxiosRequestConfig): Promise<Data> {
    const token = getToken();
    const headers = token
      ? { ...request.headers, Authorization: `Bearer ${token}` }
      : request.headers;
    const response = await client.request<Data>({ ...request, headers }).catch(rethrowRequestError);
    return response.data;
  }

  return {
    async requestJson(schema, request) {
      const result = schema.safeParse(await sendRequest(request));
      if (result.success) return result.data;
      throw new ConnectionError(`response of ${request.url} does not match its schema`, {
        cause: result.error,
      });
    },
    async requestBytes(request) {
      return new Uint8Array(
        await sendRequest<ArrayBuffer>({ ...request, responseType: 'arraybuffer' }),
      );
    },
    async requestNoContent(request) {
      // A captive portal answers 200 with a page.
      await sendRequest({ ...request, validateStatus: (status) => status === 204 });
    },
  };
}
