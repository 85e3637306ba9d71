import { normalizeHubUrl } from '@tuckloft/core/client/hub-url';
import { emailSchema, shortCodeSchema } from '@tuckloft/core/contract/models/fields';
import * as z from 'zod';
import { formatError } from '../../format/format-error';

const serverAddressSchema = z.string().superRefine((address, context) => {
  try {
    normalizeHubUrl(address);
  } catch (error) {
    context.addIssue({ code: 'custom', message: formatError(error) });
  }
});

export const signInRequestSchema = z.object({
  serverAddress: serverAddressSchema,
  email: emailSchema,
  inviteCode: z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(shortCodeSchema.optional()),
});

export type SignInRequest = z.output<typeof signInRequestSchema>;
