import { z } from 'zod';
import { SECOND_MS } from '../time.js';

/** The settings that every HTTP adapter shares. */
export const providerSettingsSchema = z.object({
  PROVIDER_TIMEOUT_MS: z.coerce
    .number()
    .int()
    .positive()
    .default(15 * SECOND_MS),
});

export const baseUrlSchema = z
  .url({ protocol: /^https?$/ })
  .transform(url => url.replace(/\/+$/, ''));

/** Holds no URL, header or body: they contain secrets and addresses, and errors reach the logs. */
export class ProviderError extends Error {
  constructor(
    message: string,
    /** Undefined unless the provider answered with an error status. */
    readonly responseStatus?: number,
    readonly responseCode?: string,
  ) {
    super(message);
  }
}

export function hasResponseStatus(error: unknown, status: number): error is ProviderError {
  return error instanceof ProviderError && error.responseStatus === status;
}

interface ProviderClientOptions {
  providerName: string;
  baseUrl: string;
  headers: Record<string, string>;
  timeoutMs: number;
  /** Extracts the machine-readable code from the body of an error response. */
  errorCodeSchema?: z.ZodType<string | undefined>;
}

interface ProviderRequest<Result> {
  /** Names the request in errors. */
  operation: string;
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  /** Sent as a form if it is a URLSearchParams, and otherwise as JSON. */
  body?: object;
  responseSchema: z.ZodType<Result>;
}

export interface ProviderClient {
  /** Rejects with a ProviderError unless a 2xx JSON response matches `responseSchema`. */
  sendRequest<Result>(request: ProviderRequest<Result>): Promise<Result>;
}

export function createProviderClient(options: ProviderClientOptions): ProviderClient {
  return {
    async sendRequest({ operation, method, path, body, responseSchema }) {
      const failure = `${options.providerName} ${operation} failed`;
      const isForm = body instanceof URLSearchParams;
      const response = await fetch(options.baseUrl + path, {
        method,
        headers: {
          Accept: 'application/json',
          'Content-Type': isForm ? 'application/x-www-form-urlencoded' : 'application/json',
          ...options.headers,
        },
        body: isForm ? body : JSON.stringify(body),
        // Following a redirect would send the API key to another address.
        redirect: 'error',
        signal: AbortSignal.timeout(options.timeoutMs),
      }).catch((error: Error) => {
        const reason = (error.cause as NodeJS.ErrnoException | undefined)?.code ?? error.name;
        throw new ProviderError(`${failure}: ${reason}`);
      });
      const json: unknown = await response.json().catch(() => undefined);
      if (!response.ok) {
        const { status } = response;
        const code = options.errorCodeSchema?.safeParse(json).data;
        throw new ProviderError(`${failure}: status=${status} code=${code}`, status, code);
      }
      const result = responseSchema.safeParse(json);
      if (!result.success) {
        const fields = result.error.issues.map(issue => issue.path.join('.') || 'body');
        throw new ProviderError(`${failure}: unexpected response in ${fields.join(', ')}`);
      }
      return result.data;
    },
  };
}
