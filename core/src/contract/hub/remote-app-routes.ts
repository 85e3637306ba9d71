import * as z from 'zod';
import { idInput, noContent, type EndpointTable } from '../endpoint';
import {
  checkRequiredFields,
  remoteAppSchema,
  remoteAppSettingsSchema,
} from '../models/remote-app';

const settingsInput = remoteAppSettingsSchema
  .extend(idInput.shape)
  .superRefine(checkRequiredFields);
const remoteAppResultSchema = z.object({ remoteApp: remoteAppSchema });

/** Only the node's owner may call these. No route takes or returns a secret. */
export const remoteAppRoutes = {
  'GET /nodes/:id/remote-apps': {
    input: idInput,
    output: z.object({
      remoteApps: z.array(remoteAppSchema),
      /** The hub's `APPS_URL`: an origin in which an entry's id replaces `*`. */
      appsUrl: z.string().nullable(),
    }),
  },
  'POST /nodes/:id/remote-apps': { input: settingsInput, output: remoteAppResultSchema },
  'PUT /remote-apps/:id': { input: settingsInput, output: remoteAppResultSchema },
  'DELETE /remote-apps/:id': { input: idInput, output: noContent },
} satisfies EndpointTable;
