import * as z from 'zod';

/** One entry of a route table. `input` merges path parameters, query and body. */
export interface Endpoint {
  input: z.ZodType;
  output: z.ZodType;
}

export type EndpointTable = Record<string, Endpoint>;

/** What a caller passes, before defaults and normalization. */
export type EndpointInput<Entry extends Endpoint> = z.input<Entry['input']>;
/** What a handler receives, after validation. */
export type ParsedInput<Entry extends Endpoint> = z.output<Entry['input']>;
export type EndpointOutput<Entry extends Endpoint> = z.output<Entry['output']>;

export const emptyInput = z.object({});
export const idInput = z.object({ id: z.uuid() });
/** No payload. The hub answers such routes with status 204. */
export const noContent = z.null();
