import { createPipeCodec } from '@tuckloft/core/contract/pipe-codec';
import type { NetworkParts } from '@tuckloft/core/link/network-parts';
import { createWebRtcPipe, getPeerConfiguration } from '@tuckloft/core/link/web/peer-connection';
import { createWebPipe, openWebTextSocket } from '@tuckloft/core/link/web/websocket';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import { RTCPeerConnection } from 'react-native-webrtc';
import { phoneCipher } from './cipher';

function createTextCodec() {
  return createPipeCodec(
    { encodeBase64: fromByteArray, decodeBase64: toByteArray },
    { startsAsText: true },
  );
}

export function createPhoneNetwork(): NetworkParts {
  return {
    cipher: phoneCipher,
    openTextSocket: openWebTextSocket,
    openWebSocketPipe: (url, events) =>
      createWebPipe(new WebSocket(url), createTextCodec(), events),
    openWebRtcPipe(stunUrl, events) {
      const connection = new RTCPeerConnection(getPeerConfiguration(stunUrl));
      return createWebRtcPipe(connection, createTextCodec(), events);
    },
    // React Native's timers wait for the next frame, which would delay every small request.
    deferTask: (task) => queueMicrotask(task),
  };
}
