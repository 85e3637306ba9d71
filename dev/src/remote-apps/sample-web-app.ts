import { createServer } from 'node:http';
import { serveOnLoopback, type LoopbackServer } from '../server/loopback-server';

const ROOM_NAMES = ['Kitchen', 'Living room', 'Hall', 'Bedroom', 'Study', 'Garden'];
const STYLE = `
  :root { color-scheme: light dark; font-family: system-ui, sans-serif; }
  body { max-width: 640px; margin: auto; padding: 8px 16px; background: light-dark(#faf7f2, #17150f); }
  form { display: grid; grid-template-columns: repeat(auto-fill, minmax(150px, 1fr)); gap: 12px; }
  button { padding: 40px 16px 16px; border: 0; border-radius: 14px; font: inherit; text-align: left;
    color: inherit; background: light-dark(#ece7de, #2b2820); }
  button[aria-pressed=true] { color: #332400; background: #ffd873; }
  button b { display: block; }`;

/** A small home dashboard: a form post switches a light, and redirects back to the page. */
export function startSampleWebApp(): Promise<LoopbackServer> {
  const litRoomIndexes = new Set([0, 1]);

  function renderRoom(name: string, index: number): string {
    const isLit = litRoomIndexes.has(index);
    return `<button formaction="/rooms/${index}" aria-pressed="${isLit}"><b>${name}</b> ${isLit ? 'On' : 'Off'}</button>`;
  }

  const renderPage = () => `<!doctype html><html lang="en"><meta charset="utf-8">
    <meta name="viewport" content="width=device-width"><title>Lights</title><style>${STYLE}</style>
    <h1>Lights</h1><p>${litRoomIndexes.size} of ${ROOM_NAMES.length} are on.</p>
    <form method="post">${ROOM_NAMES.map(renderRoom).join('')}</form></html>`;

  const server = createServer((request, response) => {
    const roomIndex = ROOM_NAMES.findIndex((_name, index) => request.url === `/rooms/${index}`);
    if (request.method !== 'POST' || roomIndex < 0) {
      response.writeHead(200, { 'content-type': 'text/html' }).end(renderPage());
      return;
    }
    if (!litRoomIndexes.delete(roomIndex)) litRoomIndexes.add(roomIndex);
    response.writeHead(303, { location: '/' }).end();
  });
  return serveOnLoopback(server);
}
