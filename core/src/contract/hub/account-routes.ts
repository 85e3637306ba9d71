import * as z from 'zod';
import { emptyInput, idInput, noContent, type EndpointTable } from '../endpoint';
import {
  displayNameSchema,
  emailSchema,
  publicKeySchema,
  shortCodeSchema,
  signInCodeSchema,
} from '../models/fields';
import { clientPlatformSchema, signedInDeviceSchema, userSchema } from '../models/user';

const userResultSchema = z.object({ user: userSchema });

export const accountRoutes = {
  'POST /auth/code': {
    input: z.object({ email: emailSchema, inviteCode: shortCodeSchema.optional() }),
    output: noContent,
  },
  'POST /auth/verify': {
    input: z.object({
      email: emailSchema,
      code: signInCodeSchema,
      inviteCode: shortCodeSchema.optional(),
      /** A device without `publicKey` can call the hub but cannot open a link. */
      device: z
        .object({
          name: displayNameSchema,
          platform: clientPlatformSchema.catch('other'),
          publicKey: publicKeySchema.optional(),
        })
        .optional(),
    }),
    output: userResultSchema.extend({ accessToken: z.string() }),
  },
  'POST /auth/sign-out': { input: emptyInput, output: noContent },
  'GET /account': { input: emptyInput, output: userResultSchema },
  'PATCH /account': {
    input: z.object({ displayName: displayNameSchema }),
    output: userResultSchema,
  },
  'DELETE /account': { input: emptyInput, output: noContent },
  'GET /account/devices': {
    input: emptyInput,
    output: z.object({ devices: z.array(signedInDeviceSchema) }),
  },
  'DELETE /account/devices/:id': { input: idInput, output: noContent },
} satisfies EndpointTable;
