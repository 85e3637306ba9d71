import type { ByteStream } from '@tuckloft/core/streams/byte-stream';

/** From the worker. The tab answers each `pull` with one `BodyMessage`. */
type FlowMessage = 'pull' | 'cancel';
type BodyMessage = Uint8Array | 'end' | 'error';

export function receiveMessage<Message>(port: MessagePort): Promise<Message> {
  return new Promise((resolve) => {
    port.onmessage = (event: MessageEvent<Message>) => resolve(event.data);
  });
}

/** The worker's end of a response body. */
export function createBodyStream(port: MessagePort): ReadableStream<Uint8Array> {
  return new ReadableStream({
    async pull(controller) {
      port.postMessage('pull' satisfies FlowMessage);
      const message = await receiveMessage<BodyMessage>(port);
      if (message === 'end') controller.close();
      else if (message === 'error') controller.error(new Error('the content source failed'));
      else controller.enqueue(message);
    },
    cancel: () => port.postMessage('cancel' satisfies FlowMessage),
  });
}

/** The tab's end of a response body. Aborts `requestController` when the reader cancels. */
export async function sendBody(
  port: MessagePort,
  body: ByteStream,
  requestController: AbortController,
) {
  async function waitForPull(): Promise<boolean> {
    if ((await receiveMessage<FlowMessage>(port)) === 'cancel') requestController.abort();
    return !requestController.signal.aborted;
  }

  let nextPull = waitForPull();
  let lastMessage: BodyMessage = 'end';
  try {
    for await (const bytes of body) {
      if (!(await nextPull)) return;
      nextPull = waitForPull();
      // Posting a view would clone its whole buffer, including bytes of other streams.
      const copy = bytes.slice();
      port.postMessage(copy satisfies BodyMessage, [copy.buffer]);
    }
  } catch {
    // The browser reports the failure to whatever made the request.
    lastMessage = 'error';
  }
  if (await nextPull) port.postMessage(lastMessage);
}
