import * as z from 'zod';
import { emptyInput, type EndpointTable } from '../endpoint';
import { byteCountSchema, timestampSchema } from '../models/fields';
import { planSchema } from '../models/user';

const storeSchema = z.enum(['apple', 'google']);

const planStatusSchema = z.object({
  plan: planSchema,
  expiresAt: timestampSchema.nullable(),
  relayBytesThisMonth: byteCountSchema,
  /** Null means unlimited. */
  relayBytesPerSecond: z.record(planSchema, byteCountSchema.nullable()),
  productId: z.string(),
  /** Stores whose receipts this hub can verify. Empty when it offers no purchase. */
  stores: z.array(storeSchema),
});
export type PlanStatus = z.infer<typeof planStatusSchema>;

export const receiptSchema = z.discriminatedUnion('store', [
  z.object({ store: z.literal('apple'), signedTransaction: z.string().max(20_000) }),
  z.object({
    store: z.literal('google'),
    purchaseData: z.string().max(20_000),
    signature: z.string().max(2_000),
  }),
]);
export type Receipt = z.infer<typeof receiptSchema>;

export const planRoutes = {
  'GET /account/plan': { input: emptyInput, output: planStatusSchema },
  'POST /purchases': { input: z.object({ receipt: receiptSchema }), output: planStatusSchema },
} satisfies EndpointTable;
