import { devStateSchema, type DevState } from '@tuckloft/dev/server/dev-api-contract';
import type * as z from 'zod';

/** Sends a GET, or a POST when `body` is given. */
export async function callDevApi<Output>(
  path: string,
  schema: z.ZodType<Output>,
  body?: object,
): Promise<Output> {
  const headers = { 'content-type': 'application/json' };
  const response = await fetch(
    `/dev-api/${path}`,
    body && { method: 'POST', headers, body: JSON.stringify(body) },
  );
  if (!response.ok) throw new Error(`/dev-api/${path} answered with status ${response.status}`);
  return schema.parse(await response.json());
}

export function fetchDevState(): Promise<DevState> {
  return callDevApi('state', devStateSchema);
}
