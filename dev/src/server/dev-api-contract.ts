import * as z from 'zod';

/** Response of `GET /dev-api/state`. */
export const devStateSchema = z.object({
  hubUrl: z.string(),
  latestSignInCode: z.object({ email: z.string(), code: z.string() }).nullable(),
  /** One entry per unclaimed node. */
  pairingCodes: z.array(z.object({ nodeName: z.string(), code: z.string() })),
  /** The account that holds the sample data. It signs in with a mailed code, like any other. */
  testLoginEmail: z.string().nullable(),
  /** Passwords of the sample remote apps, by `secretRef`. */
  remoteAppSecrets: z.record(z.string(), z.string()),
});
export type DevState = z.infer<typeof devStateSchema>;

/** Response of `GET /dev-api/gallery`. `GET /dev-api/gallery/:id` returns an item's bytes. */
export const devGallerySchema = z.object({
  items: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      mediaType: z.enum(['photo', 'video']),
      albumName: z.string(),
      createdAtMs: z.number(),
      sizeBytes: z.number(),
    }),
  ),
});
export type DevGalleryItem = z.infer<typeof devGallerySchema>['items'][number];

/** Request of `POST /dev-api/purchases`, which answers with a `receipt` from the test store. */
export const devPurchaseSchema = z.object({ userId: z.uuid() });
