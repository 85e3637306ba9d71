import { z } from 'zod';
import { noContent, type EndpointTable } from '../endpoint';
import { sessionRoutes } from '../hub/session-routes';

/** Lets one node ask the hub for routes to another. */
export const hubSessionMethods = {
  openSession: sessionRoutes['POST /transfers/session'],
} satisfies EndpointTable;

export const nodeSessionMethods = {
  answerOffer: {
    input: z.object({ offerSdp: z.string().max(20_000), stunUrl: z.string().nullable() }),
    output: z.object({ answerSdp: z.string().max(20_000) }),
  },
  joinRelay: { input: z.object({ url: z.string() }), output: noContent },
} satisfies EndpointTable;
