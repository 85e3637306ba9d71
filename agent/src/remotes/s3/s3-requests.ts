import type { IncomingMessage } from 'node:http';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { RemoteTarget } from '@tuckloft/core/contract/node/remote-routes';
import { AwsV4Signer } from 'aws4fetch';
import { XMLParser } from 'fast-xml-parser';
import * as z from 'zod';
import {
  encodeUrlPath,
  readResponseText,
  toStatusError,
  type HttpClient,
  type HttpRequest,
} from '../http-client';

const DEFAULT_REGION = 'us-east-1';

// Keys such as `007` or ` a ` must stay text, and a list of one item must stay a list.
const xmlParser = new XMLParser({
  parseTagValue: false,
  trimValues: false,
  ignoreDeclaration: true,
  htmlEntities: true,
  isArray: (tagName) => tagName === 'Contents' || tagName === 'CommonPrefixes',
});
const documentSchema = z.record(z.string(), z.unknown());
const errorDocumentSchema = z.object({ Error: z.object({ Code: z.string() }) });

interface S3Request extends Pick<HttpRequest, 'method' | 'body' | 'signal'> {
  /** Absent in requests to the bucket itself. */
  key?: string;
  query?: Record<string, string>;
  headers?: Record<string, string>;
}

/** Signed requests to one bucket. Path-style addressing keeps them on the entry's own host. */
export interface S3Bucket {
  getObjectPath(key: string): string;
  /** The caller consumes the response. */
  openResponse(request: S3Request): Promise<IncomingMessage>;
  /** Resolves to the response headers. */
  sendRequest(request: S3Request): Promise<IncomingMessage['headers']>;
  /** Resolves to the content of the root element, whose name differs between servers. */
  fetchDocument<Value>(request: S3Request, schema: z.ZodType<Value>): Promise<Value>;
}

export function createS3Bucket(target: RemoteTarget, httpClient: HttpClient): S3Bucket {
  const bucketPath = encodeUrlPath(`/${target.bucket}`);
  const getObjectPath = (key: string) => `${bucketPath}/${encodeUrlPath(key)}`;
  const signingOptions = {
    service: 's3',
    region: target.region || DEFAULT_REGION,
    accessKeyId: target.username ?? '',
    secretAccessKey: target.secret,
    cache: new Map<string, ArrayBuffer>(),
  };

  async function openResponse({ method, key, query = {}, headers, body, signal }: S3Request) {
    const url = new URL(key === undefined ? bucketPath : getObjectPath(key), httpClient.origin);
    url.search = new URLSearchParams(query).toString().replaceAll('+', '%20');
    const signed = await new AwsV4Signer({
      ...signingOptions,
      method,
      url: url.href,
      headers,
    }).sign();
    const response = await httpClient.sendRequest({
      method,
      target: url.pathname + url.search,
      headers: Object.fromEntries(signed.headers),
      body,
      signal,
    });
    if ((response.statusCode ?? 0) < 300) return response;
    await readDocument(response);
    throw toStatusError(response.statusCode);
  }

  return {
    getObjectPath,
    openResponse,
    async sendRequest(request) {
      const response = await openResponse(request);
      await readDocument(response);
      return response.headers;
    },
    async fetchDocument(request, schema) {
      const document = await readDocument(await openResponse(request));
      return schema.parse(Object.values(document).find((value) => typeof value === 'object'));
    },
  };
}

/** Throws when the body is an `Error` document, which a copy can also send with status 200. */
async function readDocument(response: IncomingMessage): Promise<Record<string, unknown>> {
  const document = documentSchema.parse(xmlParser.parse(await readResponseText(response)));
  const errorDocument = errorDocumentSchema.safeParse(document);
  if (errorDocument.success) throw toS3Error(errorDocument.data.Error.Code);
  return document;
}

function toS3Error(code: string): TuckloftError {
  switch (code) {
    case 'InvalidAccessKeyId':
    case 'SignatureDoesNotMatch':
      return new TuckloftError(
        'remote_auth_failed',
        'The access key or secret key was not accepted',
      );
    case 'NoSuchBucket':
      return new TuckloftError('remote_failed', 'That bucket was not found');
    case 'NoSuchKey':
      return new TuckloftError('not_found');
    case 'AccessDenied':
      return new TuckloftError('forbidden');
    case 'AuthorizationHeaderMalformed':
    case 'PermanentRedirect':
      return new TuckloftError(
        'remote_failed',
        'The bucket is in another region. Check the host and the region',
      );
    case 'RequestTimeTooSkewed':
      return new TuckloftError('remote_failed', 'The clock of the storage device is wrong');
    default:
      return new TuckloftError(
        'remote_failed',
        `The server answered with error ${code.slice(0, 64)}`,
      );
  }
}
