import { publicKeyFromRaw } from '@libp2p/crypto/keys';
import { UnexpectedPeerError, type MessageStream, type Upgrader } from '@libp2p/interface';
import { noise } from '@libp2p/noise';
import { peerIdFromPrivateKey, peerIdFromPublicKey } from '@libp2p/peer-id';
import { Uint8ArrayList } from 'uint8arraylist';
import { fromString, toString } from 'uint8arrays';
import { TuckloftError } from '../contract/errors';
import { CallbackStream, silentLogger } from './callback-stream';
import { subscribeToAbort } from '../async/cancellation';
import type { Identity } from './identity';
import type { LinkCipher, OpenPipe } from './network-parts';

/** Mixed into the handshake, so that peers with different protocol versions never connect. */
const PROTOCOL_VERSION = 'tuckloft-link/1';

/** An encrypted, authenticated byte stream. It closes with an error when a record was altered. */
export interface SecureChannel {
  stream: MessageStream;
  peerPublicKey: string;
}

export interface SecureChannelOptions {
  openPipe: OpenPipe;
  identity: Identity;
  cipher: LinkCipher;
  /** The key that the peer must prove. Null on the accepting side, which learns the key. */
  expectedPublicKey: string | null;
  /** Aborts the opening and the handshake. It has no effect afterwards. */
  signal: AbortSignal;
}

/** Opens the pipe synchronously, then runs the Noise XX handshake over it. */
export async function openSecureChannel(options: SecureChannelOptions): Promise<SecureChannel> {
  const { transport, opened, failed } = openTransport(options);
  const closeTransport = () => void transport.close();
  const unsubscribe = subscribeToAbort(options.signal, closeTransport);
  try {
    return await Promise.race([failed, opened.then(() => runHandshake(transport, options))]);
  } catch (cause) {
    closeTransport();
    const code = cause instanceof UnexpectedPeerError ? 'key_mismatch' : 'connection_lost';
    throw new TuckloftError(code, undefined, { cause });
  } finally {
    unsubscribe();
  }
}

function openTransport({ openPipe, expectedPublicKey }: SecureChannelOptions) {
  let resolveOpened: () => void;
  const opened = new Promise<void>((resolve) => (resolveOpened = resolve));
  const pipe = openPipe({
    onOpen: () => resolveOpened(),
    onMessage: (bytes) => transport.onData(bytes),
    onClose() {
      if (transport.status === 'open') void transport.close();
    },
  });
  const transport = new CallbackStream(expectedPublicKey ? 'outbound' : 'inbound', {
    onWrite: (bytes) =>
      pipe.sendParts ? pipe.sendParts(new Uint8ArrayList(bytes)) : pipe.send(bytes.subarray()),
    onClose: () => pipe.close(),
  });
  const failed = new Promise<never>((_resolve, reject) => {
    transport.addEventListener('close', () => reject(new Error('pipe closed during handshake')));
  });
  return { transport, opened, failed };
}

async function runHandshake(
  transport: MessageStream,
  { identity: { privateKey }, cipher, expectedPublicKey }: SecureChannelOptions,
): Promise<SecureChannel> {
  const encrypter = noise({ crypto: cipher, prologueBytes: fromString(PROTOCOL_VERSION) })({
    privateKey,
    peerId: peerIdFromPrivateKey(privateKey),
    logger: { forComponent: () => silentLogger },
    // Noise reads the upgrader only to negotiate a muxer, which is skipped.
    upgrader: {} as Upgrader,
  });
  const { connection, remotePeer } = expectedPublicKey
    ? await encrypter.secureOutbound(transport, {
        skipStreamMuxerNegotiation: true,
        remotePeer: peerIdFromPublicKey(
          publicKeyFromRaw(fromString(expectedPublicKey, 'base64url')),
        ),
      })
    : await encrypter.secureInbound(transport, { skipStreamMuxerNegotiation: true });
  if (remotePeer.type !== 'Ed25519') {
    throw new UnexpectedPeerError(`expected an Ed25519 key, got ${remotePeer.type}`);
  }
  return { stream: connection, peerPublicKey: toString(remotePeer.publicKey.raw, 'base64url') };
}
