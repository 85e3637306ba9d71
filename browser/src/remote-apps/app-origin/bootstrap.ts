// Runs on a remote app's own origin, in a frame or tab that the app has opened. It starts that
// origin's service worker, passes its requests to the app, and shows the remote app in a frame.
import { WORKER_PATH } from '@tuckloft/core/contract/hub/app-origin-paths';
import type { ForwardedRequest, FrameCommand, FrameEvent } from './frame-protocol';

/** Firefox stops a worker 30 s after its last event, even while it streams a response. */
const KEEP_ALIVE_INTERVAL_MS = 10_000;

const frame = document.createElement('iframe');
const appWindow = (window.opener as Window | null) ?? window.parent;
const allowedOrigins = document.body.dataset.allowedOrigins?.split(' ') ?? [];
/** Any site can open this page in a tab, so no request is sent before a command proves the origin. */
let verifiedOrigin: string | null = null;

function sendEvent(event: FrameEvent, ports: readonly MessagePort[] = []) {
  if (verifiedOrigin) appWindow.postMessage(event, verifiedOrigin, [...ports]);
}

function forwardRequest({ data: request, ports }: MessageEvent<ForwardedRequest>) {
  sendEvent({ ...request, headers: { ...request.headers, cookie: document.cookie } }, ports);
}

function observePage() {
  const page = frame.contentDocument?.defaultView;
  if (!page) return;
  page.addEventListener('click', openExternalLinkInTab, { capture: true });
  const sendNavigation = () =>
    sendEvent({ type: 'navigation', canGoBack: page.navigation.canGoBack });
  page.navigation.addEventListener('currententrychange', sendNavigation);
  sendNavigation();
}

function openExternalLinkInTab(event: MouseEvent) {
  const eventPath = event.composedPath();
  const link = [...(frame.contentDocument?.links ?? [])].find((element) =>
    eventPath.includes(element),
  );
  if (link?.protocol.startsWith('http') && link.origin !== location.origin) link.target = '_blank';
}

function runCommand(command: FrameCommand) {
  switch (command.type) {
    case 'open':
      document.title = command.title;
      frame.src = location.origin + command.startPath;
      document.body.append(frame);
      break;
    case 'goBack':
      frame.contentWindow?.navigation.back();
      break;
    case 'reload':
      frame.contentWindow?.location.reload();
      break;
    case 'setCookies':
      for (const { name, value } of command.cookies) {
        document.cookie = `${name}=${value}; Path=/; Secure; SameSite=None; Partitioned`;
      }
      break;
  }
}

async function startWorker() {
  navigator.serviceWorker.onmessage = forwardRequest;
  await navigator.serviceWorker.register(WORKER_PATH);
  const registration = await navigator.serviceWorker.ready;
  setInterval(() => registration.active?.postMessage(null), KEEP_ALIVE_INTERVAL_MS);
}

frame.title = 'Page';
frame.allow = 'autoplay; fullscreen';
frame.addEventListener('load', observePage);
window.addEventListener('message', ({ data, source, origin }: MessageEvent<FrameCommand>) => {
  if (source !== appWindow || !allowedOrigins.includes(origin)) return;
  verifiedOrigin = origin;
  runCommand(data);
});
startWorker().then(
  () => appWindow.postMessage({ type: 'ready' } satisfies FrameEvent, '*'),
  () => appWindow.postMessage({ type: 'unsupported' } satisfies FrameEvent, '*'),
);
