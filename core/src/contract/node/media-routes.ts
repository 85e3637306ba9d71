import * as z from 'zod';
import { idInput, noContent, type EndpointTable } from '../endpoint';

const previewSizeSchema = z.enum(['thumbnail', 'screen']);
export type PreviewSize = z.infer<typeof previewSizeSchema>;

export const PREVIEW_MIME_TYPE = 'image/jpeg';
export const MAX_PREVIEW_BYTES = 8_000_000;

/** Metadata that stays on the node and never reaches the hub. */
const mediaDetailsSchema = z.object({
  camera: z.string().optional(),
  location: z.object({ latitude: z.number(), longitude: z.number() }).optional(),
});
export type MediaDetails = z.infer<typeof mediaDetailsSchema>;

export const mediaRoutes = {
  /** The response body is an upright JPEG. Fails with `unsupported` when none can be rendered. */
  'GET /files/:id/preview': {
    input: idInput.extend({ size: previewSizeSchema }),
    output: noContent,
  },
  'GET /files/:id/media': { input: idInput, output: mediaDetailsSchema },
  /** The request body is a JPEG frame of a video, for nodes without the `videoFrames` capability. */
  'PUT /files/:id/frame': { input: idInput, output: noContent },
} satisfies EndpointTable;
