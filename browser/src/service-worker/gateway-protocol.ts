import type { ContentRequest } from '@tuckloft/core/gateway/content-response';
import type { HttpHeaders } from '@tuckloft/core/gateway/http-head';

/** Content URLs are `<prefix><id of the publishing tab>/<token>/<name>`, so the worker keeps no state. */
export const CONTENT_PATH_PREFIX = '/stream/';

/** From the worker to the tab, with a port on which the tab answers with `ResponseHeadMessage`. */
export interface RequestMessage extends ContentRequest {
  urlPath: string;
}

export interface ResponseHeadMessage {
  status: number;
  headers: HttpHeaders;
  hasBody: boolean;
}

/** From the worker. The tab answers each `pull` with one `BodyMessage`. */
export type FlowMessage = 'pull' | 'cancel';
export type BodyMessage = Uint8Array | 'end' | 'error';

export function receiveMessage<Message>(port: MessagePort): Promise<Message> {
  return new Promise((resolve) => {
    port.onmessage = (event: MessageEvent<Message>) => resolve(event.data);
  });
}
