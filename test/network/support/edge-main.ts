// Runs beside the hub. It terminates TLS, and bridges the namespace to the test through Unix sockets.
import { readFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { createServer as createTlsServer } from 'node:tls';
import { forwardConnections } from './forward-connections';

const [directory = '', publicAddress] = process.argv.slice(2);
const hub = { host: '127.0.0.1', port: 4000 };
const credentials = {
  key: readFileSync(`${directory}/key.pem`),
  cert: readFileSync(`${directory}/certificate.pem`),
};

await Promise.all([
  forwardConnections(createTlsServer(credentials), { host: publicAddress, port: 443 }, hub),
  forwardConnections(createServer(), { path: `${directory}/hub.sock` }, hub),
  forwardConnections(
    createServer(),
    { host: '127.0.0.1', port: 25 },
    { path: `${directory}/smtp.sock` },
  ),
  forwardConnections(
    createServer(),
    { host: '127.0.0.1', port: 5432 },
    { path: `${directory}/postgres.sock` },
  ),
]);
console.log('ready');
