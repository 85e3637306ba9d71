import { z } from 'zod';
import type { EndpointTable } from '../endpoint';
import { publicKeySchema } from '../models/fields';

const routeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('websocket'), url: z.string() }),
  z.object({ kind: z.literal('webrtc'), stunUrl: z.string().nullable() }),
  z.object({ kind: z.literal('relay'), url: z.string() }),
]);

export const sessionRoutes = {
  'POST /transfers/session': {
    input: z.object({ nodeId: z.uuid(), sessionId: z.string().max(1000).optional() }),
    output: z.object({
      sessionId: z.string(),
      nodeId: z.uuid(),
      publicKey: publicKeySchema,
      mode: z.enum(['direct', 'relay']),
      routes: z.array(routeSchema),
    }),
  },
} satisfies EndpointTable;
