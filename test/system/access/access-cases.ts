import type { EndpointInput, EndpointTable } from '@tuckloft/core/contract/endpoint';
import type { ErrorCode } from '@tuckloft/core/contract/errors';
import type { AccessFixture, CallerName, FixtureSpace } from './access-fixture';

export type Outcome = 'ok' | ErrorCode;
export type Outcomes = Record<CallerName, Outcome>;

export interface AccessCase<Input> {
  description?: string;
  expected: Outcomes;
  /** Runs once for each caller. */
  buildInput(fixture: AccessFixture): Input | Promise<Input>;
  /** The route ends a sign-in or a pairing, so the case gets a fixture of its own. */
  isDestructive?: boolean;
}

export type AccessRows<Routes extends EndpointTable> = {
  [Name in keyof Routes]: AccessCase<EndpointInput<Routes[Name]>>[];
};

/** The outcomes of each kind of route, given how a server refuses the three callers without access. */
export function defineOutcomes(refusals: Pick<Outcomes, 'revoked' | 'nonMember' | 'signedOut'>) {
  const expectForMembers = (outcome: Outcome): Outcomes => ({
    ...refusals,
    owner: outcome,
    readwrite: outcome,
    read: outcome,
  });
  const readers = expectForMembers('ok');
  const writers: Outcomes = { ...readers, read: 'read_only' };
  const ownerOnly: Outcomes = { ...expectForMembers('forbidden'), owner: 'ok' };

  /** One case in the shared space, and one in a private space that every caller must not find. */
  function defineSpaceCases<Input>(
    expected: Outcomes,
    buildInput: (space: FixtureSpace) => Input | Promise<Input>,
  ): AccessCase<Input>[] {
    return [
      {
        description: 'in the shared space',
        expected,
        buildInput: (fixture) => buildInput(fixture.sharedSpace),
      },
      {
        description: "in another member's private space",
        expected: expectForMembers('not_found'),
        buildInput: (fixture) => buildInput(fixture.foreignSpace),
      },
    ];
  }

  return { readers, writers, ownerOnly, expectForMembers, defineSpaceCases };
}

export const buildSpaceInput = ({ spaceId }: FixtureSpace) => ({ id: spaceId });
export const buildFileInput = ({ photo }: FixtureSpace) => ({ id: photo.id });
