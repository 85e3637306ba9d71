import * as z from 'zod';
import { subscribeToAbort } from '../async/cancellation';
import type { EndpointInput, EndpointOutput } from '../contract/endpoint';
import { errorBodySchema, fromErrorBody, TuckloftError } from '../contract/errors';
import { hubRoutes, type HubRouteName, type HubRoutes } from '../contract/hub-routes';
import type { Clock } from '../ports/clock';

const DEFAULT_TIMEOUT_MS = 15_000;
const errorResponseSchema = z.object({ error: errorBodySchema });

export interface HubCallOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

export interface HubClient {
  /** Rejects with the hub's `TuckloftError`, or with `hub_unreachable` when no hub answered. */
  call<Name extends HubRouteName>(
    name: Name,
    input: EndpointInput<HubRoutes[Name]>,
    options?: HubCallOptions,
  ): Promise<EndpointOutput<HubRoutes[Name]>>;
}

/** The part of `fetch` that the client uses. */
export type HubFetch = (
  url: string,
  init: { method: string; headers: Record<string, string>; body?: string; signal: AbortSignal },
) => Promise<{ status: number; json(): Promise<unknown> }>;

export interface HubClientOptions {
  /** Base URL without a trailing slash. */
  hubUrl: string;
  accessToken?: string;
  fetch: HubFetch;
  clock: Clock;
}

export function createHubClient({
  hubUrl,
  accessToken,
  fetch,
  clock,
}: HubClientOptions): HubClient {
  async function sendRequest(name: HubRouteName, input: object, options: HubCallOptions) {
    const { method, target, body } = encodeRequest(name, input);
    const headers: Record<string, string> = { accept: 'application/json' };
    if (body) headers['content-type'] = 'application/json';
    if (accessToken) headers.authorization = `Bearer ${accessToken}`;

    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const cancelTimer = clock.setTimeout(abortRequest, options.timeoutMs ?? DEFAULT_TIMEOUT_MS);
    const unsubscribe = subscribeToAbort(options.signal, abortRequest);
    try {
      const response = await fetch(hubUrl + target, {
        method,
        headers,
        body,
        signal: controller.signal,
      });
      const payload: unknown = response.status === 204 ? null : await response.json();
      return { isSuccess: response.status < 300, payload };
    } catch (cause) {
      throw new TuckloftError('hub_unreachable', undefined, { cause });
    } finally {
      cancelTimer();
      unsubscribe();
    }
  }

  return {
    async call(name, input, options = {}) {
      const { isSuccess, payload } = await sendRequest(name, input, options);
      if (!isSuccess) throw fromErrorBody(parseResponse(errorResponseSchema, payload).error);
      const outputSchema: z.ZodType = hubRoutes[name].output;
      return parseResponse(outputSchema, payload) as EndpointOutput<HubRoutes[typeof name]>;
    },
  };
}

/** A response of another shape comes from a proxy or captive portal, so the hub was not reached. */
function parseResponse<Value>(schema: z.ZodType<Value>, payload: unknown): Value {
  const result = schema.safeParse(payload);
  if (!result.success)
    throw new TuckloftError('hub_unreachable', undefined, { cause: result.error });
  return result.data;
}

/** Fills the path parameters from `input`; its other fields become the query or the JSON body. */
function encodeRequest(name: HubRouteName, input: object) {
  const [method = '', pathPattern = ''] = name.split(' ');
  const fields = new Map<string, unknown>(
    Object.entries(input).filter(([, value]) => value !== undefined),
  );
  const path = pathPattern.replace(/:(\w+)/g, (_match, key: string) => {
    const value = String(fields.get(key));
    fields.delete(key);
    return encodeURIComponent(value);
  });
  if (method !== 'GET' && method !== 'DELETE') {
    return { method, target: path, body: JSON.stringify(Object.fromEntries(fields)) };
  }
  const query = [...fields].map(([key, value]) => `${key}=${encodeURIComponent(String(value))}`);
  return { method, target: query.length > 0 ? `${path}?${query.join('&')}` : path };
}
