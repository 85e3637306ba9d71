import { generateKeyPairSync } from 'node:crypto';
import { createServer } from 'node:net';
import ssh2, { type AuthContext, type Session } from 'ssh2';
import { serveOnLoopback, type LoopbackServer } from '../server/loopback-server';
import { SAMPLE_PASSWORD, SAMPLE_USERNAME } from './sample-credentials';
import { serveSampleSftp } from './sample-sftp';
import { runSampleShell } from './sample-shell';

interface SampleSshOptions {
  rootDirectory: string;
  password?: string;
  hostKey?: string;
  port?: number;
}

export interface SampleSshServer extends LoopbackServer {
  /** Every password that a client has sent, in order. */
  receivedPasswords: string[];
}

export function generateHostKey(): string {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'prime256v1' });
  return privateKey.export({ type: 'sec1', format: 'pem' }).toString();
}

/** Offers the sample shell, and SFTP access to `rootDirectory`. */
export async function startSampleSshServer(options: SampleSshOptions): Promise<SampleSshServer> {
  const { rootDirectory, password = SAMPLE_PASSWORD, hostKey = generateHostKey(), port } = options;
  const receivedPasswords: string[] = [];

  function authenticateClient(context: AuthContext) {
    if (context.method !== 'password') return context.reject(['password']);
    receivedPasswords.push(context.password);
    if (context.username === SAMPLE_USERNAME && context.password === password) context.accept();
    else context.reject(['password']);
  }

  function serveSession(session: Session) {
    let size = { rows: 0, cols: 0 };
    session.on('pty', (accept, _reject, terminal) => {
      size = terminal;
      accept();
    });
    session.on('window-change', (_accept, _reject, newSize) => (size = newSize));
    session.on('shell', (accept) => runSampleShell(accept(), rootDirectory, () => size));
    session.on('sftp', (accept) => serveSampleSftp(accept(), rootDirectory));
  }

  const sshServer = new ssh2.Server({ hostKeys: [hostKey] }, (client) => {
    client.on('authentication', authenticateClient);
    client.on('session', (accept) => serveSession(accept()));
    client.on('error', () => client.end());
  });
  const listener = createServer((socket) => sshServer.injectSocket(socket));
  return { ...(await serveOnLoopback(listener, port)), receivedPasswords };
}
