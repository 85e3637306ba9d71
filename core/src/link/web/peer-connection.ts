import type { PipeCodec } from '../../contract/pipe-codec';
import type { WebRtcEvents, WebRtcPipe } from '../network-parts';
import { createWebPipe, type WebChannel } from './websocket';

/** What the `RTCPeerConnection` of browsers and of react-native-webrtc have in common. */
interface WebPeerConnection {
  connectionState: string;
  iceGatheringState: string;
  localDescription: { sdp: string } | null;
  addEventListener(
    type: 'connectionstatechange' | 'icegatheringstatechange',
    listener: () => void,
  ): void;
  createDataChannel(label: string, options: { negotiated: boolean; id: number }): WebChannel;
  setLocalDescription(): Promise<void>;
  setRemoteDescription(description: { type: 'offer' | 'answer'; sdp: string }): Promise<void>;
  close(): void;
}

export function getPeerConfiguration(stunUrl: string | null) {
  return { iceServers: stunUrl ? [{ urls: stunUrl }] : [] };
}

export function createWebRtcPipe(
  connection: WebPeerConnection,
  codec: PipeCodec,
  events: WebRtcEvents,
): WebRtcPipe {
  const channel = connection.createDataChannel('link', { negotiated: true, id: 0 });
  const pipe = createWebPipe(channel, codec, events);
  connection.addEventListener('icegatheringstatechange', () => {
    if (connection.iceGatheringState === 'complete') events.onGatheringComplete();
  });
  connection.addEventListener('connectionstatechange', () => {
    if (connection.connectionState === 'failed') events.onClose();
  });
  return {
    createOffer: () => connection.setLocalDescription(),
    async acceptOffer(sdp) {
      await connection.setRemoteDescription({ type: 'offer', sdp });
      await connection.setLocalDescription();
    },
    acceptAnswer: (sdp) => connection.setRemoteDescription({ type: 'answer', sdp }),
    getLocalSdp: () => connection.localDescription?.sdp,
    send: pipe.send,
    close() {
      pipe.close();
      connection.close();
    },
  };
}
