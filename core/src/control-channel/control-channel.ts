import {
  createJSONRPCErrorResponse,
  createJSONRPCRequest,
  isJSONRPCRequest,
  isJSONRPCResponse,
  JSONRPCClient,
  JSONRPCErrorCode,
  JSONRPCServer,
  type JSONRPCError,
  type JSONRPCID,
} from 'json-rpc-2.0';
import type {
  EndpointInput,
  EndpointOutput,
  EndpointTable,
  ParsedInput,
} from '../contract/endpoint';
import {
  errorBodySchema,
  fromErrorBody,
  parseInput,
  toErrorBody,
  TuckloftError,
} from '../contract/errors';
import type { Clock } from '../ports/clock';
import type { Logger } from '../ports/logger';

export const DEFAULT_CALL_TIMEOUT_MS = 30_000;
/** JSON-RPC's code for an application error. `error.data` then holds an `ErrorBody`. */
const APPLICATION_ERROR_CODE = -32000;

export type MethodHandlers<Methods extends EndpointTable> = {
  [Name in keyof Methods]: (
    input: ParsedInput<Methods[Name]>,
  ) => Promise<EndpointOutput<Methods[Name]>>;
};

export interface ControlCallOptions {
  timeoutMs?: number;
}

export interface ControlChannel<RemoteMethods extends EndpointTable> {
  /** Rejects with the peer's `TuckloftError`, with `timeout`, or with `connection_lost`. */
  call<Name extends keyof RemoteMethods & string>(
    name: Name,
    input: EndpointInput<RemoteMethods[Name]>,
    options?: ControlCallOptions,
  ): Promise<EndpointOutput<RemoteMethods[Name]>>;
  /** Takes one text frame. Handlers run concurrently; a malformed frame is logged and dropped. */
  receiveMessage(text: string): void;
  /** Rejects pending and later calls. The owner of the socket calls this when it closes. */
  close(): void;
}

export interface ControlChannelParts<
  LocalMethods extends EndpointTable,
  RemoteMethods extends EndpointTable,
> {
  localMethods: LocalMethods;
  handlers: MethodHandlers<NoInfer<LocalMethods>>;
  remoteMethods: RemoteMethods;
  sendMessage(text: string): void;
  /** Converts what a handler threw before it is sent. Only a `TuckloftError` reaches the peer. */
  mapError?(error: unknown): unknown;
  clock: Clock;
  logger: Logger;
}

/** Typed, validated JSON-RPC in both directions over any transport of text frames. */
export function createControlChannel<
  LocalMethods extends EndpointTable,
  RemoteMethods extends EndpointTable,
>(parts: ControlChannelParts<LocalMethods, RemoteMethods>): ControlChannel<RemoteMethods> {
  const { remoteMethods, clock, logger } = parts;
  const sendPayload = (payload: unknown) => parts.sendMessage(JSON.stringify(payload));
  const client = new JSONRPCClient(sendPayload);
  const server = createMethodServer(parts);
  let lastRequestId = 0;
  let isClosed = false;

  async function dispatchMessage(text: string): Promise<void> {
    const payload: unknown = JSON.parse(text);
    if (isJSONRPCResponse(payload)) return client.receive(payload);
    if (!isJSONRPCRequest(payload)) throw new Error('expected a JSON-RPC request or response');
    const response = await server.receive(payload);
    if (response && !isClosed) sendPayload(response);
  }

  return {
    async call(name, input, { timeoutMs = DEFAULT_CALL_TIMEOUT_MS } = {}) {
      if (isClosed) throw new TuckloftError('connection_lost');
      const id = ++lastRequestId;
      const cancelTimer = clock.setTimeout(
        () => client.receive(createErrorResponse(id, new TuckloftError('timeout'))),
        timeoutMs,
      );
      const response = await client.requestAdvanced(createJSONRPCRequest(id, name, input));
      cancelTimer();
      if (response.error) throw fromRpcError(response.error);
      const output = remoteMethods[name]?.output.safeParse(response.result);
      if (!output?.success)
        throw new TuckloftError('internal', undefined, { cause: output?.error });
      return output.data as EndpointOutput<RemoteMethods[typeof name]>;
    },
    receiveMessage(text) {
      if (isClosed) return;
      // The error is not logged, because a JSON syntax error quotes the frame.
      dispatchMessage(text).catch(() =>
        logger.warn({ length: text.length }, 'control message dropped'),
      );
    },
    close() {
      isClosed = true;
      client.rejectAllPendingRequests('control channel closed');
    },
  };
}

function createMethodServer<LocalMethods extends EndpointTable>({
  localMethods,
  handlers,
  mapError = (error) => error,
  logger,
}: ControlChannelParts<LocalMethods, EndpointTable>): JSONRPCServer {
  const server = new JSONRPCServer({
    errorListener(message, error) {
      if (!(error instanceof TuckloftError)) logger.error({ err: error }, message);
    },
  });
  server.mapErrorToJSONRPCErrorResponse = (id, error) => createErrorResponse(id, mapError(error));
  for (const [name, { input }] of Object.entries(localMethods)) {
    const handleCall = handlers[name] as (input: unknown) => Promise<unknown>;
    server.addMethod(name, (params) => handleCall(parseInput(input, params)));
  }
  return server;
}

function createErrorResponse(id: JSONRPCID, error: unknown) {
  const body = toErrorBody(error);
  return createJSONRPCErrorResponse(id, APPLICATION_ERROR_CODE, body.message, body);
}

function fromRpcError(error: JSONRPCError): TuckloftError {
  const body = errorBodySchema.safeParse(error.data);
  if (body.success) return fromErrorBody(body.data);
  // The library's own errors have no body: an unknown method, a failed send or a closed channel.
  const isUnknownMethod = error.code === Number(JSONRPCErrorCode.MethodNotFound);
  return new TuckloftError(isUnknownMethod ? 'unsupported' : 'connection_lost');
}
