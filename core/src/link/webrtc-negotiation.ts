import { TuckloftError } from '../contract/errors';
import { sleep, type Clock } from '../ports/clock';
import type { BytePipe, NetworkParts, PipeEvents } from './network-parts';

/** A STUN server that has not answered by then is unreachable; host candidates may still work. */
const GATHERING_TIMEOUT_MS = 1_500;
/** As base64 this is 64 KiB, the largest message that every data channel accepts. */
const MAX_MESSAGE_BYTES = 48 * 1024;

/** A data channel whose descriptions include their candidates, so one round trip negotiates it. */
export interface WebRtcNegotiation {
  pipe: BytePipe;
  createOffer(): Promise<string>;
  createAnswer(offerSdp: string): Promise<string>;
  acceptAnswer(answerSdp: string): Promise<void>;
}

export function startWebRtcNegotiation(
  { network, clock }: { network: NetworkParts; clock: Clock },
  stunUrl: string | null,
  events: PipeEvents,
): WebRtcNegotiation {
  const gathering = new AbortController();
  const peer = network.openWebRtcPipe(stunUrl, {
    ...events,
    onGatheringComplete: () => gathering.abort(),
  });
  let isClosed = false;

  async function waitForLocalSdp(): Promise<string> {
    await sleep(clock, GATHERING_TIMEOUT_MS, gathering.signal);
    const sdp = isClosed ? undefined : peer.getLocalSdp();
    if (!sdp) throw new TuckloftError('connection_lost');
    return sdp;
  }

  return {
    pipe: {
      send(bytes) {
        for (let offset = 0; offset < bytes.byteLength; offset += MAX_MESSAGE_BYTES) {
          peer.send(bytes.subarray(offset, offset + MAX_MESSAGE_BYTES));
        }
      },
      close() {
        if (isClosed) return;
        isClosed = true;
        gathering.abort();
        peer.close();
      },
    },
    createOffer: () => peer.createOffer().then(waitForLocalSdp),
    createAnswer: (offerSdp) => peer.acceptOffer(offerSdp).then(waitForLocalSdp),
    acceptAnswer: (answerSdp) => peer.acceptAnswer(answerSdp),
  };
}
