import { MAX_PIPE_MESSAGE_BYTES } from '@tuckloft/core/contract/hub/session-routes';
import { createPipeCodec, type Base64Codec } from '@tuckloft/core/contract/pipe-codec';
import { joinParts } from '@tuckloft/core/link/join-parts';
import type { NetworkParts } from '@tuckloft/core/link/network-parts';
import { createWebRtcPipe, getPeerConfiguration } from '@tuckloft/core/link/web/peer-connection';
import { createWebPipe, openWebTextSocket } from '@tuckloft/core/link/web/websocket';
import sodium from 'libsodium-wrappers';
import { createTaskQueue } from '../task-queue';
import { createBrowserCipher } from './cipher';

const sodiumBase64: Base64Codec = {
  encodeBase64: (bytes) => sodium.to_base64(bytes, sodium.base64_variants.ORIGINAL),
  decodeBase64: (text) => sodium.from_base64(text, sodium.base64_variants.ORIGINAL),
};

function isMixedContent(url: string): boolean {
  return location.protocol === 'https:' && !/^(wss:|ws:\/\/127\.)/.test(url);
}

export async function createBrowserNetwork(): Promise<NetworkParts> {
  // A WebSocket copies each message before `send` returns, so one buffer serves all of them.
  const messageBuffer = new Uint8Array(MAX_PIPE_MESSAGE_BYTES);
  return {
    cipher: await createBrowserCipher(),
    openTextSocket: openWebTextSocket,
    openWebSocketPipe(url, events) {
      if (isMixedContent(url)) throw new Error(`an HTTPS page cannot open ${url}`);
      const pipe = createWebPipe(new WebSocket(url), createPipeCodec(sodiumBase64), events);
      return { ...pipe, sendParts: (parts) => pipe.send(joinParts(parts, messageBuffer)) };
    },
    openWebRtcPipe(stunUrl, events) {
      const connection = new RTCPeerConnection(getPeerConfiguration(stunUrl));
      return createWebRtcPipe(connection, createPipeCodec(sodiumBase64), events);
    },
    deferTask: createTaskQueue(),
  };
}
