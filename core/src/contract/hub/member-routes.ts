import * as z from 'zod';
import { idInput, noContent, type EndpointTable } from '../endpoint';
import { byteCountSchema, shortCodeSchema } from '../models/fields';
import { accessSchema, grantSchema, inviteSchema } from '../models/membership';
import { nodeResultSchema } from './storage-node-routes';

const codeInput = z.object({ code: shortCodeSchema });
const grantResultSchema = z.object({ grant: grantSchema });

export const memberRoutes = {
  'POST /nodes/:id/invites': {
    input: idInput.extend({ access: accessSchema }),
    output: z.object({ invite: inviteSchema }),
  },
  'GET /nodes/:id/invites': {
    input: idInput,
    output: z.object({ invites: z.array(inviteSchema) }),
  },
  'DELETE /invites/:code': { input: codeInput, output: noContent },
  'POST /invites/accept': { input: codeInput, output: nodeResultSchema },
  'GET /nodes/:id/grants': { input: idInput, output: z.object({ grants: z.array(grantSchema) }) },
  'PATCH /grants/:id': {
    input: idInput.extend({
      access: accessSchema.optional(),
      quotaBytes: byteCountSchema.nullable().optional(),
    }),
    output: grantResultSchema,
  },
  'DELETE /grants/:id': { input: idInput, output: noContent },
  /** Emails a revoked member that their private space may be erased, and sets `erasableAt`. */
  'POST /grants/:id/erase-notice': { input: idInput, output: grantResultSchema },
} satisfies EndpointTable;
