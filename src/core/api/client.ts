import axios, { type AxiosRequestConfig } from 'axios';
import { recordServerTime } from '../../ui/hooks/useCurrentTime';
import { toAppError } from '../errors/AppError';
import type { paths } from './generated/types';
import type { Method, PathOf, RequestArguments, SuccessBody } from './operations';

const REQUEST_TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 90_000;

type TypedRequest<M extends Method> = <P extends PathOf<M>>(
  path: P,
  ...requestArguments: RequestArguments<paths[P][M]>
) => Promise<SuccessBody<paths[P][M]>>;

export type ApiClient = { [M in Method]: TypedRequest<M> } & {
  withIdempotencyKey(key: string): ApiClient;
  /** Downloads an authorised file by the relative URL that a response gave. */
  downloadBlob(relativeUrl: string): Promise<Blob>;
  /** The absolute URL and headers with which a device service can download an authorised file. */
  describeDownload(relativeUrl: string): { url: string; headers: Record<string, string> };
};

interface ClientOptions {
  baseUrl: string;
  headers?: Record<string, string>;
  onUnauthenticated?(): void;
}

interface RequestOptions {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
  onProgress?(fraction: number): void;
}

function createRequestConfig(
  method: Method,
  template: string,
  options: RequestOptions,
): AxiosRequestConfig {
  const { path = {}, query, body, onProgress } = options;
  return {
    method,
    url: template.replace(/\{(\w+)\}/g, (_match, name: string) =>
      encodeURIComponent(String(path[name])),
    ),
    params: query,
    data: body,
    ...(body instanceof FormData && {
      // Without this header, axios sends a form as URL-encoded on Android.
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: event => onProgress?.(event.progress ?? 0),
    }),
  };
}

/** An axios client typed by path and method. Every rejection is an AppError. */
export function createApiClient(clientOptions: ClientOptions): ApiClient {
  const { baseUrl, headers = {}, onUnauthenticated } = clientOptions;
  const http = axios.create({
    baseURL: baseUrl,
    headers,
    timeout: REQUEST_TIMEOUT_MS,
    allowAbsoluteUrls: false,
  });

  async function sendRequest<Result>(config: AxiosRequestConfig): Promise<Result> {
    try {
      const response = await http.request<Result>(config);
      // A file can come from the HTTP cache with its original Date header.
      if (config.responseType !== 'blob') {
        recordServerTime(Date.parse(String(response.headers.date)));
      }
      return response.data;
    } catch (error) {
      const appError = toAppError(error);
      if (appError.status === 401) {
        onUnauthenticated?.();
      }
      throw appError;
    }
  }

  function bindMethod<M extends Method>(method: M): TypedRequest<M> {
    const sendMethodRequest: unknown = (path: string, options: RequestOptions = {}) =>
      sendRequest(createRequestConfig(method, path, options));
    // Checking this against every operation exceeds the compiler's limit on union size.
    return sendMethodRequest as TypedRequest<M>;
  }

  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
    withIdempotencyKey: key =>
      createApiClient({ ...clientOptions, headers: { ...headers, 'Idempotency-Key': key } }),
    downloadBlob: url => sendRequest({ url, responseType: 'blob' }),
    describeDownload: relativeUrl => ({ url: baseUrl + relativeUrl, headers }),
  };
}
