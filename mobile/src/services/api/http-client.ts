import { ApiError, errorBodySchema, isAccessRefusal } from '@laneworth/core/errors';
import axios, { type AxiosError, type AxiosRequestConfig, isAxiosError } from 'axios';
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
  /** Called when the API answers 401 or 403 to the token that is still current. */
  onAccessRefusal?: (error: ApiError) => void;
  timeoutMs?: number;
}

function toRequestError({ response, config, message }: AxiosError): ApiError | ConnectionError {
  try {
    const json: unknown =
      config?.responseType === 'arraybuffer'
        ? JSON.parse(new TextDecoder().decode(response?.data as ArrayBuffer))
        : response?.data;
    const body = errorBodySchema.parse(json);
    return new ApiError(body.code, body.message);
  } catch {
    // The Axios error is not kept as `cause`, because its config holds the session token.
    return new ConnectionError(`request to ${config?.url} failed: ${message}`);
  }
}

export function createHttpClient(options: HttpClientOptions): HttpClient {
  const { baseUrl, getToken, onAccessRefusal, timeoutMs = REQUEST_TIMEOUT_MS } = options;
  const client = axios.create({ baseURL: baseUrl, timeout: timeoutMs });

  async function sendRequest<Data>(request: AxiosRequestConfig): Promise<Data> {
    const token = getToken();
    const headers = token
      ? { ...request.headers, Authorization: `Bearer ${token}` }
      : request.headers;
    try {
      return (await client.request<Data>({ ...request, headers })).data;
    } catch (cause) {
      const error = isAxiosError(cause) ? toRequestError(cause) : cause;
      if (isAccessRefusal(error) && token && token === getToken()) onAccessRefusal?.(error);
      throw error;
    }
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
