import {
  describeRoutes,
  describeStatus,
} from '@tuckloft/app/src/features/connection/connection-wording';
import {
  DISCONNECTED_STATUS,
  type ConnectionStatus,
} from '@tuckloft/core/routing/connection-state';
import { expect, it } from 'vitest';

function listDetails(status: Partial<ConnectionStatus>): string[] {
  return describeRoutes({ ...DISCONNECTED_STATUS, ...status }).map(({ detail }) => detail);
}

it('says why each direct route failed when the relay is in use', () => {
  const details = listDetails({
    phase: 'connected',
    mode: 'relay',
    routeKind: 'relay',
    attempts: [
      { kind: 'websocket', address: '192.168.1.20:47820', outcome: 'blocked' },
      { kind: 'webrtc', address: null, outcome: 'timeout' },
      { kind: 'relay', address: null, outcome: 'connected' },
    ],
  });

  expect(details).toEqual([
    'Browsers do not let a secure page use this route.',
    'The routers between you did not let a direct connection through.',
    'In use',
  ]);
});

it('names the address that worked, and not those that failed', () => {
  const details = listDetails({
    phase: 'connected',
    mode: 'direct',
    routeKind: 'websocket',
    attempts: [
      { kind: 'websocket', address: '172.17.0.1:47820', outcome: 'unreachable' },
      { kind: 'websocket', address: '192.168.1.20:47820', outcome: 'connected' },
    ],
  });

  expect(details).toEqual(['In use, at 192.168.1.20:47820', 'Not needed', 'Not needed']);
});

it('shows the reason of a failed dial', () => {
  const error = { code: 'node_offline', message: 'The storage device is offline' } as const;

  expect(describeStatus({ ...DISCONNECTED_STATUS, error })).toBe('The storage device is offline.');
});
