import type { ByteStream } from '../streams/byte-stream';

export const LOOPBACK_HOST = '127.0.0.1';

export interface TcpConnection {
  /** Received bytes, with backpressure. Ends when the connection closes. Iterate it once. */
  incoming: ByteStream;
  /** Aborts when the connection closes, for any reason. */
  signal: AbortSignal;
  /** Resolves once the system has accepted `bytes`. Rejects with `connection_lost` after a close. */
  write(bytes: Uint8Array): Promise<void>;
  /** Closes both directions. Bytes whose `write` has resolved are still delivered. */
  close(): void;
}

export interface LoopbackListener {
  port: number;
  /** Aborts when the listener stops, which the system may cause while the app is suspended. */
  signal: AbortSignal;
  /** Stops listening and closes every open connection. */
  close(): void;
}

/** Listens on a free port of `LOOPBACK_HOST`, which every other app on the device can reach. */
export type ListenOnLoopback = (
  handleConnection: (connection: TcpConnection) => void,
) => Promise<LoopbackListener>;
