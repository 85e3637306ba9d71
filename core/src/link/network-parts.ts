import type { ICryptoInterface } from '@libp2p/noise';
import type { Uint8ArrayList } from 'uint8arraylist';

/** An adapter never fires an event during the call that creates its socket. */
export interface SocketEvents<Message> {
  onOpen(): void;
  /** The receiver owns `message`. */
  onMessage(message: Message): void;
  /** Also reports a failure to open. It may fire more than once, and after `close`. */
  onClose(): void;
}

/** An ordered, reliable message channel. */
export interface Socket<Message> {
  /** Queues `message`. Valid after `onOpen`; does nothing once the socket has closed. */
  send(message: Message): void;
  /** Closes at once, in any state. Queued messages may be dropped. */
  close(): void;
}

/**
 * The transport under a link. Message boundaries carry no meaning. The link bounds the bytes in
 * flight by itself, so a pipe needs no backpressure signal.
 */
export interface BytePipe extends Socket<Uint8Array> {
  /** Like `send`, for a pipe that can join the parts without allocating a buffer. */
  sendParts?(parts: Uint8ArrayList): void;
}
export type PipeEvents = SocketEvents<Uint8Array>;
export type OpenPipe = (events: PipeEvents) => BytePipe;

export interface WebRtcEvents extends PipeEvents {
  onGatheringComplete(): void;
}

/** A peer connection with one pre-negotiated data channel. */
export interface WebRtcPipe extends BytePipe {
  /** Sets the local offer and starts gathering candidates. */
  createOffer(): Promise<void>;
  /** Sets the remote offer and the local answer, and starts gathering candidates. */
  acceptOffer(offerSdp: string): Promise<void>;
  acceptAnswer(answerSdp: string): Promise<void>;
  /** The local description with the candidates gathered so far. */
  getLocalSdp(): string | undefined;
}

/** The Noise primitives, with ChaCha20-Poly1305 in native code or WebAssembly. */
export type LinkCipher = ICryptoInterface;

/** What a platform supplies to reach the hub's sockets and other devices. */
export interface NetworkParts {
  cipher: LinkCipher;
  /** A WebSocket of text messages, such as a node's control socket. */
  openTextSocket(url: string, events: SocketEvents<string>): Socket<string>;
  openWebSocketPipe(url: string, events: PipeEvents): BytePipe;
  openWebRtcPipe(stunUrl: string | null, events: WebRtcEvents): WebRtcPipe;
  /** Runs `task` once pending promise callbacks have run, without a timer's minimum delay. */
  deferTask(task: () => void): void;
}

/** Accepts direct WebSocket pipes on a node. */
export interface PipeListener {
  /** The URLs at which the listener can be reached now. */
  listUrls(): string[];
  close(): Promise<void>;
}

export type StartPipeListener = (acceptPipe: (openPipe: OpenPipe) => void) => Promise<PipeListener>;
