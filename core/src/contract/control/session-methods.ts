import * as z from 'zod';
import { emptyInput, noContent, type EndpointTable } from '../endpoint';
import {
  directUrlSchema,
  MAX_DIRECT_URL_COUNT,
  relayUrlSchema,
  sdpSchema,
  sessionRoutes,
  stunUrlSchema,
} from '../hub/session-routes';

/** Lets one node ask the hub for routes to another. */
export const hubSessionMethods = {
  openSession: sessionRoutes['POST /transfers/session'],
  sendOffer: sessionRoutes['POST /transfers/offer'],
} satisfies EndpointTable;
export type HubSessionMethods = typeof hubSessionMethods;

export const nodeSessionMethods = {
  /** Asked for every session, so the addresses are never stale. */
  listDirectUrls: {
    input: emptyInput,
    output: z.object({ urls: z.array(directUrlSchema).max(MAX_DIRECT_URL_COUNT) }),
  },
  answerOffer: {
    input: z.object({ offerSdp: sdpSchema, stunUrl: stunUrlSchema }),
    output: z.object({ answerSdp: sdpSchema }),
  },
  joinRelay: { input: z.object({ url: relayUrlSchema }), output: noContent },
} satisfies EndpointTable;
export type NodeSessionMethods = typeof nodeSessionMethods;
