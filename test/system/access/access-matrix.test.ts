import type { EndpointInput, EndpointTable } from '@tuckloft/core/contract/endpoint';
import { toErrorBody } from '@tuckloft/core/contract/errors';
import { hubRoutes } from '@tuckloft/core/contract/hub-routes';
import { nodeRoutes } from '@tuckloft/core/contract/node-routes';
import { collectBytes } from '@tuckloft/core/streams/byte-stream';
import { describe, expect, it } from 'vitest';
import { setUpSystemSuite } from '../../support/system/system-suite';
import type { AccessRows, Outcome } from './access-cases';
import { createAccessFixture, type FixtureCaller } from './access-fixture';
import { HUB_ACCESS_ROWS } from './hub-access-rows';
import { NODE_ACCESS_ROWS } from './node-access-rows';

const { hub, cleanup, fileCleanup } = await setUpSystemSuite();
const sharedFixture = await createAccessFixture(fileCleanup, hub);

function testRoutes<Routes extends EndpointTable>(
  routes: Routes,
  rows: AccessRows<Routes>,
  sendRequest: <Name extends keyof Routes>(
    caller: FixtureCaller,
    name: Name,
    input: EndpointInput<Routes[Name]>,
  ) => Promise<unknown>,
): void {
  it('has a row for every route', () => {
    expect(Object.keys(routes).filter((name) => !rows[name]?.length)).toEqual([]);
  });

  for (const name in rows) {
    for (const { description = '', expected, buildInput, isDestructive } of rows[name]) {
      it(`${name} ${description}`.trim(), async () => {
        const fixture = isDestructive ? await createAccessFixture(cleanup, hub) : sharedFixture;
        const outcomes: Record<string, Outcome> = {};
        for (const [callerName, caller] of Object.entries(fixture.callers)) {
          outcomes[callerName] = await sendRequest(caller, name, await buildInput(fixture)).then(
            () => 'ok' as const,
            (error) => toErrorBody(error).code,
          );
        }
        expect(outcomes).toEqual(expected);
      });
    }
  }
}

describe('access to the hub', () => {
  testRoutes(hubRoutes, HUB_ACCESS_ROWS, ({ client }, name, input) => client.call(name, input));
});

describe('access to a node', () => {
  testRoutes(nodeRoutes, NODE_ACCESS_ROWS, async ({ connection }, name, input) =>
    collectBytes((await connection.openStream(name, input)).body, Infinity),
  );
});
