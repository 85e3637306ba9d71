import * as z from 'zod';
import { timestampSchema } from './fields';

export const planSchema = z.enum(['free', 'plus']);
export type Plan = z.infer<typeof planSchema>;

export const userSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  displayName: z.string(),
  createdAt: timestampSchema,
  plan: planSchema,
});
export type User = z.infer<typeof userSchema>;

export const clientPlatformSchema = z.enum(['ios', 'android', 'browser', 'cli', 'other']);
export type ClientPlatform = z.infer<typeof clientPlatformSchema>;

/** One installation of an app that holds an access token. */
export const signedInDeviceSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  platform: clientPlatformSchema,
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema,
  isCurrent: z.boolean(),
});
export type SignedInDevice = z.infer<typeof signedInDeviceSchema>;
