import type { HubSessionMethods } from '../contract/control/session-methods';
import type { EndpointInput, EndpointOutput } from '../contract/endpoint';
import type { HubClient } from '../hub-client/hub-client';

/** The hub's part in dialing. An app calls it over HTTP, and a node over its control channel. */
export type SessionBroker = {
  [Name in keyof HubSessionMethods]: (
    input: EndpointInput<HubSessionMethods[Name]>,
  ) => Promise<EndpointOutput<HubSessionMethods[Name]>>;
};

export function createHttpBroker(hubClient: HubClient): SessionBroker {
  return {
    openSession: (input) => hubClient.call('POST /transfers/session', input),
    sendOffer: (input) => hubClient.call('POST /transfers/offer', input),
  };
}
