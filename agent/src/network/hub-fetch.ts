import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { text } from 'node:stream/consumers';
import type { HubFetch } from '@tuckloft/core/hub-client/hub-client';

/** Node's own `fetch` compiles an HTTP parser on first use, which doubles a short command's CPU time. */
export const fetchFromHub: HubFetch = async (url, { body, ...options }) => {
  const { request } = url.startsWith('https:') ? https : http;
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    request(url, options, resolve).on('error', reject).end(body);
  });
  const responseText = await text(response);
  return {
    status: response.statusCode ?? 0,
    json: async () => JSON.parse(responseText) as unknown,
  };
};
