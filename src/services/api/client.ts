import { create, isAxiosError, type AxiosError, type AxiosInstance } from 'axios';
import type { Error as ErrorBody } from '@/domain/apiTypes';

export type ApiClient = AxiosInstance;

const REQUEST_TIMEOUT_MS = 15_000;

/** The rejection of every API call. */
export class ApiError extends Error {
  readonly code: string;
  readonly fieldErrors: Record<string, string>;
  /** Null if no response arrived. */
  readonly status: number | null;

  constructor(body: ErrorBody, status: number | null) {
    super(`${body.code}: ${body.message}`);
    this.code = body.code;
    this.fieldErrors = body.fieldErrors ?? {};
    this.status = status;
  }

  /** Whether the same request can succeed later. */
  get isRetryable(): boolean {
    return this.status === null || this.status === 429 || this.status >= 500 || this.code === 'unavailable';
  }
}

export function hasErrorStatus(error: unknown, status: number | null): boolean {
  return error instanceof ApiError && error.status === status;
}

interface ApiClientOptions {
  baseUrl: string;
  getToken: () => string | null;
  handleUnauthorized?: () => void;
}

export function createApiClient({ baseUrl, getToken, handleUnauthorized }: ApiClientOptions): ApiClient {
  const client = create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, transitional: { clarifyTimeoutError: true } });

  client.interceptors.request.use((config) => {
    const token = getToken();
    if (token) config.headers.setAuthorization(`Bearer ${token}`, false);
    return config;
  });

  client.interceptors.response.use(undefined, (error: unknown) => {
    if (!isAxiosError<ErrorBody>(error)) throw error;
    // A late 401 for an earlier token must not sign out the current account.
    const hasCurrentToken = error.config?.headers.Authorization === `Bearer ${getToken()}`;
    if (error.response?.status === 401 && hasCurrentToken) handleUnauthorized?.();
    throw convertError(error);
  });

  return client;
}

/** Android reports an elapsed timeout as a network error, with OkHttp's message as the response text. */
function isTimeout({ code, request }: AxiosError): boolean {
  return code === 'ETIMEDOUT' || (request as XMLHttpRequest | undefined)?.responseText === 'timeout';
}

function convertError(error: AxiosError<ErrorBody | undefined>): ApiError {
  const { response, message } = error;
  if (!response)
    return new ApiError({ code: isTimeout(error) ? 'request_timeout' : 'network_unreachable', message }, null);
  // A proxy's error page has no code.
  return new ApiError(response.data?.code ? response.data : { code: 'unavailable', message }, response.status);
}
