import type { Clock } from '@tuckloft/core/ports/clock';
import type { Logger } from '@tuckloft/core/ports/logger';
import type { Registry } from 'prom-client';
import type { AccessControl } from './access/access-control';
import type { MessageBus } from './bus/message-bus';
import type { NodeGateway } from './control/node-gateway';
import type { HubDatabase } from './database/hub-database';
import type { Mailer } from './mail/mailer';
import type { BackgroundTasks } from './maintenance/background-tasks';
import type { RateLimiter } from './rate-limits/rate-limiter';
import type { HubSettings } from './settings/hub-settings';

/** What every feature of the hub receives. */
export interface HubContext {
  settings: HubSettings;
  clock: Clock;
  logger: Logger;
  database: HubDatabase;
  access: AccessControl;
  nodeGateway: NodeGateway;
  bus: MessageBus;
  mailer: Mailer;
  rateLimiter: RateLimiter;
  metrics: Registry;
  backgroundTasks: BackgroundTasks;
  /** 32 random bytes that all instances share, for HMACs on values that clients send back. */
  signingKey: Buffer;
}
