import * as z from 'zod';
import type { EndpointTable } from '../endpoint';
import { publicKeySchema } from '../models/fields';

/** Path of a node's WebSocket listener. */
export const LINK_SOCKET_PATH = '/link';
/** Path of the hub's relay. The query holds a single-use ticket. */
export const RELAY_SOCKET_PATH = '/relay';
/** Largest WebSocket message that a node's listener and the relay accept. */
export const MAX_PIPE_MESSAGE_BYTES = 1024 * 1024;
export const MAX_DIRECT_URL_COUNT = 16;

/** An IP address and a port, so that a node cannot point its callers at any other resource. */
export const directUrlSchema = z
  .string()
  .regex(/^ws:\/\/([\d.]{7,15}|\[[\da-f:]{2,39}\]):\d{1,5}\/link$/, 'expected ws://IP:PORT/link');
export const relayUrlSchema = z
  .string()
  .max(2000)
  .regex(/^wss?:\/\/\S+$/, 'expected a WebSocket URL');
export const stunUrlSchema = z.string().max(300).startsWith('stun:').nullable();
export const sdpSchema = z.string().max(20_000).startsWith('v=0');

const routeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('websocket'), url: directUrlSchema }),
  z.object({ kind: z.literal('webrtc'), stunUrl: stunUrlSchema }),
  z.object({ kind: z.literal('relay'), url: relayUrlSchema }),
]);
export type Route = z.infer<typeof routeSchema>;
export type RouteKind = Route['kind'];

const sessionSchema = z.object({
  sessionId: z.uuidv7(),
  nodeId: z.uuid(),
  publicKey: publicKeySchema,
  mode: z.enum(['direct', 'relay']),
  routes: z.array(routeSchema),
  /** Time after which repeating the request with `sessionId` gives the relay route. */
  relayInMs: z.int().nonnegative(),
});
export type Session = z.infer<typeof sessionSchema>;

export const sessionRoutes = {
  /** Gives the direct routes, or the relay route once the session is 8 seconds old. */
  'POST /transfers/session': {
    input: z.object({ nodeId: z.uuid(), sessionId: z.uuidv7().optional() }),
    output: sessionSchema,
  },
  /** Passes a WebRTC offer to the node and returns its answer. Both include their candidates. */
  'POST /transfers/offer': {
    input: z.object({ nodeId: z.uuid(), offerSdp: sdpSchema }),
    output: z.object({ answerSdp: sdpSchema }),
  },
} satisfies EndpointTable;
