import type { EndpointInput, EndpointOutput, ParsedInput } from '../contract/endpoint';
import type { NodeRouteName, NodeRoutes } from '../contract/node-routes';
import type { ByteStream } from '../streams/byte-stream';

export type LinkMode = 'direct' | 'relay';

export interface NodeCallOptions {
  /** Sent with backpressure. It keeps flowing after the response has begun. */
  body?: ByteStream;
  /** Aborting fails the request with `connection_lost`. */
  signal?: AbortSignal;
}

export interface NodeStream<Name extends NodeRouteName> {
  output: EndpointOutput<NodeRoutes[Name]>;
  /** Throws the handler's error, or `connection_lost`, when the stream does not end cleanly. */
  body: ByteStream;
  /** The mode of the link that carries this request. */
  mode: LinkMode;
  /** True once new requests take a better route. A long transfer then continues in a new request. */
  hasBetterRoute(): boolean;
}

/** The calling side of the link. Failures are `TuckloftError`s, or what `options.body` threw. */
export interface NodeConnection {
  /** Sends a request whose response has no body. */
  call<Name extends NodeRouteName>(
    name: Name,
    input: EndpointInput<NodeRoutes[Name]>,
    options?: NodeCallOptions,
  ): Promise<EndpointOutput<NodeRoutes[Name]>>;
  /** Sends a request. The caller must iterate the response body or abort `options.signal`. */
  openStream<Name extends NodeRouteName>(
    name: Name,
    input: EndpointInput<NodeRoutes[Name]>,
    options?: NodeCallOptions,
  ): Promise<NodeStream<Name>>;
}

export interface NodeRequest<Name extends NodeRouteName> {
  input: ParsedInput<NodeRoutes[Name]>;
  body: ByteStream;
  /** The key that the caller proved in the handshake. */
  peerPublicKey: string;
  /** Aborts when the request ends early, for any reason. */
  signal: AbortSignal;
}

export interface NodeResponse<Name extends NodeRouteName> {
  output: EndpointOutput<NodeRoutes[Name]>;
  body?: ByteStream;
}

/** The serving side of the link: one handler per route. */
export type NodeHandlers<Names extends NodeRouteName = NodeRouteName> = {
  [Name in Names]: (request: NodeRequest<Name>) => Promise<NodeResponse<Name>>;
};
