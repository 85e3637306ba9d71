import { CONTROL_SOCKET_PATH } from '@tuckloft/core/contract/control/hub-methods';
import { RELAY_SOCKET_PATH } from '@tuckloft/core/contract/hub/session-routes';
import type { Clock } from '@tuckloft/core/ports/clock';
import { redactEmails, serializeError } from '@tuckloft/core/rules/log-redaction';
import type { Logger } from 'pino';
import { Registry } from 'prom-client';
import { createAccessControl } from './access/access-control';
import { createAccountHandlers } from './accounts/account-handlers';
import { createMemoryBus } from './bus/memory-bus';
import { connectRedis, createRedisBus } from './bus/redis-bus';
import { createControlServer } from './control/control-server';
import { createNodeGateway } from './control/node-gateway';
import { createHubDatabase, loadSigningKey } from './database/hub-database';
import { migrateSchema } from './database/migrate-schema';
import { MIGRATIONS } from './database/migration-list';
import { createFileHandlers } from './files/file-handlers';
import { startHttpServer } from './http/http-server';
import type { HubContext } from './hub-context';
import { createSmtpMailer } from './mail/mailer';
import { createBackgroundTasks } from './maintenance/background-tasks';
import { startMaintenance } from './maintenance/maintenance-schedule';
import { createMemberHandlers } from './members/member-handlers';
import { createNodeHandlers } from './nodes/node-handlers';
import { createPlanHandlers } from './plans/plan-handlers';
import { createRateLimiter } from './rate-limits/rate-limiter';
import { createRemoteAppHandlers } from './remote-apps/remote-app-handlers';
import { startSessions } from './sessions/start-sessions';
import type { HubSettings } from './settings/hub-settings';

export interface HubParts {
  settings: HubSettings;
  clock: Clock;
  logger: Logger;
  /** The exported browser build. Without it the hub serves only its API. */
  publicDirectory?: string;
  metrics?: Registry;
}

export interface Hub {
  port: number;
  /** Finishes the requests in progress, then releases every resource. */
  close(): Promise<void>;
}

/** Registers a step of the shutdown. Steps run in reverse order. */
type AddShutdownStep = (step: () => unknown) => void;

async function openDatabase(settings: HubSettings, addShutdownStep: AddShutdownStep) {
  const database = createHubDatabase(settings);
  addShutdownStep(database.close);
  await database.sequelize.authenticate().catch((cause: Error) => {
    throw new Error(
      `cannot connect to PostgreSQL at DATABASE_URL: ${cause.message || cause.name}`,
      { cause },
    );
  });
  await migrateSchema(database.sequelize, MIGRATIONS);
  return database;
}

async function openSharedState(
  { redisUrl }: HubSettings,
  logger: Logger,
  addShutdownStep: AddShutdownStep,
) {
  if (!redisUrl) return { bus: createMemoryBus(), rateLimiter: createRateLimiter(null) };
  const publisher = await connectRedis(redisUrl, logger);
  addShutdownStep(() => publisher.disconnect());
  const subscriber = await connectRedis(redisUrl, logger);
  addShutdownStep(() => subscriber.disconnect());
  return {
    bus: createRedisBus(publisher, subscriber, logger),
    rateLimiter: createRateLimiter(publisher),
  };
}

async function createContext(
  parts: HubParts,
  addShutdownStep: AddShutdownStep,
): Promise<HubContext> {
  const { settings, clock, metrics = new Registry() } = parts;
  // An SMTP server quotes the recipient in its refusal.
  const serializers = { err: (error: unknown) => serializeError(error, redactEmails) };
  const logger = parts.logger.child({}, { serializers });
  const database = await openDatabase(settings, addShutdownStep);
  const { bus, rateLimiter } = await openSharedState(settings, logger, addShutdownStep);
  const mailer = createSmtpMailer(settings);
  addShutdownStep(mailer.close);
  const backgroundTasks = createBackgroundTasks(logger);
  addShutdownStep(backgroundTasks.waitUntilIdle);
  return {
    settings,
    clock,
    logger,
    metrics,
    database,
    bus,
    mailer,
    rateLimiter,
    backgroundTasks,
    access: createAccessControl(database),
    nodeGateway: createNodeGateway({ bus, clock, backgroundTasks }),
    signingKey: await loadSigningKey(database),
  };
}

/** Returns the port on which the hub listens. */
async function startFeatures(
  context: HubContext,
  { publicDirectory }: HubParts,
  addShutdownStep: AddShutdownStep,
): Promise<number> {
  const sessions = await startSessions(context);
  addShutdownStep(sessions.close);
  const controlServer = createControlServer(context, sessions.controlHandlers);
  addShutdownStep(controlServer.close);
  const httpServer = await startHttpServer(context, {
    publicDirectory,
    upgrades: {
      [CONTROL_SOCKET_PATH]: controlServer.handleUpgrade,
      [RELAY_SOCKET_PATH]: sessions.handleRelayUpgrade,
    },
    handlers: {
      async 'GET /health'() {
        await context.database.sequelize.authenticate();
        return { status: 'ok' };
      },
      ...createAccountHandlers(context),
      ...createNodeHandlers(context),
      ...createMemberHandlers(context),
      ...createFileHandlers(context),
      ...createPlanHandlers(context),
      ...createRemoteAppHandlers(context),
      ...sessions.routeHandlers,
    },
  });
  addShutdownStep(httpServer.drainRequests);
  addShutdownStep(startMaintenance(context));
  return httpServer.port;
}

/** Migrates the database and starts listening. A failure leaves nothing open. */
export async function createHub(parts: HubParts): Promise<Hub> {
  const shutdownSteps: (() => unknown)[] = [];
  const addShutdownStep: AddShutdownStep = (step) => shutdownSteps.unshift(step);
  async function close(): Promise<void> {
    for (const runStep of shutdownSteps.splice(0)) await runStep();
  }

  try {
    const context = await createContext(parts, addShutdownStep);
    return { port: await startFeatures(context, parts, addShutdownStep), close };
  } catch (error) {
    await close();
    throw error;
  }
}
