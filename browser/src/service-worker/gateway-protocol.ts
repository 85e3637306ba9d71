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
