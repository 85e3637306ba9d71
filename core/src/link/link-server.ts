import type { NodeSessionMethods } from '../contract/control/session-methods';
import type { EndpointOutput, ParsedInput } from '../contract/endpoint';
import { fromErrorBody, toErrorBody, TuckloftError } from '../contract/errors';
import type { Logger } from '../ports/logger';
import { createLink, type Link } from './link';
import type { OpenPipe, StartPipeListener } from './network-parts';
import type { NodeHandlers } from './node-connection';
import type { LinkParts } from './outbound-link';
import { openSecureChannel, type SecureChannel } from './secure-channel';
import { serveRequest } from './serve-request';
import { startWebRtcNegotiation } from './webrtc-negotiation';

export const HANDSHAKE_TIMEOUT_MS = 20_000;
/** Past this count the oldest handshake is dropped, so idle sockets cannot lock callers out. */
const MAX_PENDING_HANDSHAKES = 128;

export interface LinkServerParts extends LinkParts {
  /** Absent on a phone, which is reached by WebRTC and the relay only. */
  startListener?: StartPipeListener;
  handlers: NodeHandlers;
  /** Runs once per link. The `TuckloftError` that it throws is what the refused caller sees. */
  authorizePeer(publicKey: string): void | Promise<void>;
  logger: Logger;
}

export type SessionHandlers = {
  [Name in keyof NodeSessionMethods]: (
    input: ParsedInput<NodeSessionMethods[Name]>,
  ) => Promise<EndpointOutput<NodeSessionMethods[Name]>>;
};

export interface LinkServer {
  /** The control methods by which the hub brokers routes to this node. */
  sessionHandlers: SessionHandlers;
  listDirectUrls(): string[];
  listPeerKeys(): string[];
  /** Ends the peer's requests and links. Its pending calls fail with `error`. */
  closePeerLinks(publicKey: string, error: TuckloftError): void;
  close(): Promise<void>;
}

export async function startLinkServer(parts: LinkServerParts): Promise<LinkServer> {
  const { identity, network, clock, handlers, logger } = parts;
  const handshakes = new Set<AbortController>();
  const links = new Set<Link>();
  const peerKeysByAcceptedLink = new Map<Link, string>();
  let isClosed = false;

  function acceptPipe(openPipe: OpenPipe): void {
    const handshake = new AbortController();
    const cancelTimer = clock.setTimeout(() => handshake.abort(), HANDSHAKE_TIMEOUT_MS);
    handshakes.add(handshake);
    for (const oldHandshake of [...handshakes].slice(0, -MAX_PENDING_HANDSHAKES)) {
      oldHandshake.abort();
    }
    if (isClosed) handshake.abort();
    openSecureChannel({
      openPipe,
      identity,
      cipher: network.cipher,
      expectedPublicKey: null,
      signal: handshake.signal,
    })
      .finally(() => {
        cancelTimer();
        handshakes.delete(handshake);
      })
      .then(serveChannel)
      .catch((error: unknown) => logger.debug({ err: error }, 'inbound link failed'));
  }

  async function serveChannel(channel: SecureChannel): Promise<void> {
    const { peerPublicKey } = channel;
    const link = createLink({
      channel,
      network,
      clock,
      onRequest: (request) => void serveRequest(request, { handlers, peerPublicKey, logger }),
    });
    links.add(link);
    void link.closed.then(() => {
      links.delete(link);
      peerKeysByAcceptedLink.delete(link);
    });
    if (isClosed) link.close();
    await link.openControlStream();
    try {
      await parts.authorizePeer(peerPublicKey);
    } catch (error) {
      link.refuse(fromErrorBody(toErrorBody(error)));
      throw error;
    }
    if (links.has(link)) peerKeysByAcceptedLink.set(link, peerPublicKey);
    link.accept();
  }

  const answerOffer: SessionHandlers['answerOffer'] = ({ offerSdp, stunUrl }) =>
    new Promise((resolve, reject) => {
      acceptPipe((events) => {
        try {
          const negotiation = startWebRtcNegotiation(parts, stunUrl, events);
          negotiation.createAnswer(offerSdp).then(
            (answerSdp) => resolve({ answerSdp }),
            (cause: unknown) => {
              events.onClose();
              reject(new TuckloftError('invalid_request', 'The offer is not valid', { cause }));
            },
          );
          return negotiation.pipe;
        } catch (cause) {
          reject(new TuckloftError('unsupported', undefined, { cause }));
          throw cause;
        }
      });
    });

  const listener = await parts.startListener?.(acceptPipe);
  const listDirectUrls = () => listener?.listUrls() ?? [];

  return {
    sessionHandlers: {
      listDirectUrls: async () => ({ urls: listDirectUrls() }),
      answerOffer,
      async joinRelay({ url }) {
        acceptPipe((events) => network.openWebSocketPipe(url, events));
        return null;
      },
    },
    listDirectUrls,
    listPeerKeys: () => [...new Set(peerKeysByAcceptedLink.values())],
    closePeerLinks(publicKey, error) {
      for (const [link, peerPublicKey] of peerKeysByAcceptedLink) {
        if (peerPublicKey !== publicKey) continue;
        peerKeysByAcceptedLink.delete(link);
        link.refuse(error);
      }
    },
    async close() {
      isClosed = true;
      for (const handshake of handshakes) handshake.abort();
      for (const link of links) link.close();
      await listener?.close();
    },
  };
}
