import { createRequire } from 'node:module';
import { createPipeCodec } from '@tuckloft/core/contract/pipe-codec';
import type { WebRtcEvents, WebRtcPipe } from '@tuckloft/core/link/network-parts';
import type * as NodeDataChannel from 'node-datachannel';
import { isLoopbackHost } from './addresses';
import { nodeBase64 } from './base64';
import { MAX_QUEUED_BYTES } from './websocket';

const CANDIDATE_ADDRESS_INDEX = 4;

/** Loaded on first use, because most commands connect by WebSocket before WebRTC is tried. */
function loadWebRtcLibrary(): typeof NodeDataChannel {
  return createRequire(import.meta.url)('node-datachannel') as typeof NodeDataChannel;
}

/** Keeps a peer that is bound to loopback from resolving or probing any other address. */
function removeExternalCandidates(sdp: string): string {
  return sdp.replace(/^a=candidate:.*\r?\n/gm, (line) =>
    isLoopbackHost(line.split(' ')[CANDIDATE_ADDRESS_INDEX] ?? '') ? line : '',
  );
}

export function openDataChannel(
  { stunUrl, bindAddress }: { stunUrl: string | null; bindAddress: string | undefined },
  events: WebRtcEvents,
): WebRtcPipe {
  const { PeerConnection } = loadWebRtcLibrary();
  const connection = new PeerConnection('link', {
    iceServers: stunUrl ? [stunUrl] : [],
    disableAutoNegotiation: true,
    ...(bindAddress && { bindAddress }),
  });
  const channel = connection.createDataChannel('link', { negotiated: true, id: 0 });
  const codec = createPipeCodec(nodeBase64);
  const isLoopbackOnly = bindAddress !== undefined && isLoopbackHost(bindAddress);
  const filterSdp = (sdp: string) => (isLoopbackOnly ? removeExternalCandidates(sdp) : sdp);

  connection.onGatheringStateChange((state) => {
    if (state === 'complete') events.onGatheringComplete();
  });
  connection.onStateChange((state) => {
    if (state === 'failed' || state === 'closed') events.onClose();
  });
  channel.onOpen(() => events.onOpen());
  channel.onMessage((message) => events.onMessage(codec.decodeMessage(message)));
  channel.onClosed(() => events.onClose());
  channel.onError(() => events.onClose());

  return {
    createOffer: async () => connection.setLocalDescription('offer'),
    async acceptOffer(offerSdp) {
      connection.setRemoteDescription(filterSdp(offerSdp), 'offer');
      connection.setLocalDescription('answer');
    },
    acceptAnswer: async (answerSdp) =>
      connection.setRemoteDescription(filterSdp(answerSdp), 'answer'),
    getLocalSdp: () => connection.localDescription()?.sdp,
    send(bytes) {
      const message = codec.encodeMessage(bytes);
      try {
        // A false result means that the message was queued.
        const isSent =
          typeof message === 'string'
            ? channel.sendMessage(message)
            : channel.sendMessageBinary(message);
        if (!isSent && channel.bufferedAmount() > MAX_QUEUED_BYTES) channel.close();
      } catch {
        // The channel closes on another thread, so a send can fail before the close event arrives.
        queueMicrotask(() => events.onClose());
      }
    },
    close() {
      channel.close();
      connection.close();
    },
  };
}
