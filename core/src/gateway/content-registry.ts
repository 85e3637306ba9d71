import { v4 as createUuid } from 'uuid';
import { fromErrorBody, toErrorBody } from '../contract/errors';
import type { ContentDisposition, ContentSource, PublishedContent } from './content-gateway';
import {
  createContentResponse,
  createEmptyResponse,
  type ContentRequest,
  type ContentResponse,
} from './content-response';

/** The published sources of one gateway, each at `<baseUrl>/<random token>/<name>`. */
export interface ContentRegistry {
  addContent(
    baseUrl: string,
    source: ContentSource,
    disposition?: ContentDisposition,
  ): PublishedContent;
  /** A failure becomes the response's status. Abort `signal` once the response is no longer read. */
  handleRequest(
    request: ContentRequest & { urlPath: string },
    signal: AbortSignal,
  ): Promise<ContentResponse>;
}

export function createContentRegistry(): ContentRegistry {
  const contentByToken = new Map<
    string,
    { source: ContentSource; disposition: ContentDisposition }
  >();
  return {
    addContent(baseUrl, source, disposition = 'inline') {
      const token = createUuid();
      contentByToken.set(token, { source, disposition });
      return {
        // Players choose a demuxer by the URL's extension.
        url: `${baseUrl}/${token}/${encodeURIComponent(source.name)}`,
        release: () => contentByToken.delete(token),
      };
    },
    async handleRequest(request, signal) {
      const content = contentByToken.get(request.urlPath.split('/').at(-2) ?? '');
      if (!content) return createEmptyResponse(404);
      try {
        return await createContentResponse(content, request, signal);
      } catch (error) {
        return createEmptyResponse(fromErrorBody(toErrorBody(error)).status);
      }
    },
  };
}
