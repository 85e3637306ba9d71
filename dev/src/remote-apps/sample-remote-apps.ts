import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { RemoteAppSettingsInput } from '@tuckloft/core/contract/models/remote-app';
import type { HubClient } from '@tuckloft/core/hub-client/hub-client';
import { SAMPLE_PASSWORD, SAMPLE_USERNAME } from './sample-credentials';
import { generateHostKey, startSampleSshServer } from './sample-ssh-server';
import { startSampleWebApp } from './sample-web-app';
import { startSampleWebdavServer } from './sample-webdav-server';

const HOST_KEY_PATH = 'host-key.pem';
const SAMPLE_FILES = {
  'sftp/Backups/router-settings.txt': 'channel=36\nguest_network=off\n',
  'sftp/Projects/garden-plan.md': '# Garden\n\n- Tomatoes by the south wall\n- Mint in a pot\n',
  'sftp/maintenance.txt': 'Replace the fan filter every spring.\n',
  'webdav/Recipes/pancakes.md': '# Pancakes\n\n200 g flour, 2 eggs, 300 ml milk.\n',
  'webdav/Travel/packing-list.txt': 'Passports\nChargers\nRain jackets\n',
  'webdav/shopping.txt': 'Bread\nApples\nCoffee\n',
};

export interface SampleRemoteApps {
  /** Adds the entries to a node, or updates their ports. Returns the passwords by `secretRef`. */
  registerEntries(hub: HubClient, nodeId: string): Promise<Record<string, string>>;
  close(): Promise<void>;
}

/** Starts the Web, SSH, SFTP and WebDAV samples on loopback. Their files persist in `directory`. */
export async function startSampleRemoteApps(directory: string): Promise<SampleRemoteApps> {
  if (!existsSync(join(directory, HOST_KEY_PATH))) await writeSampleFiles(directory);
  const hostKey = await readFile(join(directory, HOST_KEY_PATH), 'utf8');
  const web = await startSampleWebApp();
  const ssh = await startSampleSshServer({ rootDirectory: join(directory, 'sftp'), hostKey });
  const webdav = await startSampleWebdavServer(join(directory, 'webdav'));

  const login = { host: '127.0.0.1', username: SAMPLE_USERNAME };
  const entries: RemoteAppSettingsInput[] = [
    { type: 'web', name: 'Lights', host: login.host, port: web.port, authMethod: 'none' },
    { type: 'ssh', name: 'Sample shell', ...login, port: ssh.port },
    { type: 'sftp', name: 'Workshop files', ...login, port: ssh.port },
    { type: 'webdav', name: 'Household notes', ...login, port: webdav.port },
  ];

  return {
    async registerEntries(hub, nodeId) {
      const { remoteApps } = await hub.call('GET /nodes/:id/remote-apps', { id: nodeId });
      const passwords: Record<string, string> = {};
      for (const entry of entries) {
        const saved = remoteApps.find(({ name }) => name === entry.name);
        const { remoteApp } = saved
          ? await hub.call('PUT /remote-apps/:id', { ...entry, id: saved.id })
          : await hub.call('POST /nodes/:id/remote-apps', { ...entry, id: nodeId });
        if (entry.username) passwords[remoteApp.secretRef] = SAMPLE_PASSWORD;
      }
      return passwords;
    },
    async close() {
      await Promise.all([web.close(), ssh.close(), webdav.close()]);
    },
  };
}

async function writeSampleFiles(directory: string): Promise<void> {
  for (const [path, text] of Object.entries({
    ...SAMPLE_FILES,
    [HOST_KEY_PATH]: generateHostKey(),
  })) {
    await mkdir(dirname(join(directory, path)), { recursive: true });
    await writeFile(join(directory, path), text);
  }
}
