import { DAY_MS } from '@tuckloft/core/rules/durations';
import { CODE_LIFETIME_MS } from '@tuckloft/core/rules/limits';
import { RATE_LIMITS } from '@tuckloft/hub/rate-limits/rate-limiter';
import { describe, expect, it } from 'vitest';
import { generateEmail } from '../support/system/hub-fixture';
import { listNodes, setUpHubSuite } from './hub-suite';

const { hub, connectToDatabase, createHousehold, findMails } = await setUpHubSuite({
  environment: { ALLOWED_EMAILS: '@example.com, listed@example.org' },
});
const client = hub.createClient();

async function requestCode(email = generateEmail()) {
  await client.call('POST /auth/code', { email });
  const code = hub.mail.findSignInCode(email) ?? '';
  return { email, code, wrongCode: code === '000000' ? '111111' : '000000' };
}

async function submitWrongCodes(email: string, code: string, guessCount: number) {
  const guesses = Array.from({ length: guessCount }, () =>
    client.call('POST /auth/verify', { email, code }),
  );
  await Promise.allSettled(guesses);
}

describe('sign-in codes', () => {
  it('creates a free account on the first sign-in', async () => {
    const { user, email } = await hub.signIn();
    expect(user).toMatchObject({ email, plan: 'free' });
  });

  it('finds the same account for an email typed with capitals and a trailing space', async () => {
    const { user, email } = await hub.signIn();
    const { code } = await requestCode(email);
    const result = await client.call('POST /auth/verify', {
      email: `${email.toUpperCase()} `,
      code,
    });
    expect(result.user.id).toBe(user.id);
  });

  it('refuses a wrong code with a clear message', async () => {
    const { email, wrongCode } = await requestCode();
    await expect(client.call('POST /auth/verify', { email, code: wrongCode })).rejects.toThrow(
      'That code is not right',
    );
  });

  it('accepts the right code on the fifth try', async () => {
    const { email, code, wrongCode } = await requestCode();
    await submitWrongCodes(email, wrongCode, 4);
    await expect(client.call('POST /auth/verify', { email, code })).resolves.toMatchObject({
      user: { email },
    });
  });

  it('refuses the right code after five wrong tries made in parallel', async () => {
    const { email, code, wrongCode } = await requestCode();
    await submitWrongCodes(email, wrongCode, 5);
    await expect(client.call('POST /auth/verify', { email, code })).rejects.toThrow(
      'Too many wrong tries',
    );
  });

  it('refuses a code after ten minutes', async () => {
    const { email, code } = await requestCode();
    hub.clock.advanceTime(CODE_LIFETIME_MS);
    await expect(client.call('POST /auth/verify', { email, code })).rejects.toThrow('Code expired');
  });

  it('gives one token when a code is used twice at once', async () => {
    const { email, code } = await requestCode();
    const results = await Promise.allSettled(
      [1, 2].map(() => client.call('POST /auth/verify', { email, code })),
    );
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('stops sending codes to an address that does not use them', async () => {
    const email = generateEmail();
    await Promise.all(
      Array.from({ length: RATE_LIMITS.unusedCodesPerEmail.points }, () => requestCode(email)),
    );
    await expect(requestCode(email)).rejects.toMatchObject({ code: 'rate_limited' });
  });

  it('emails the user about a new sign-in', async () => {
    const { email } = await hub.signIn({ device: { name: 'Pixel 8', platform: 'android' } });
    await expect
      .poll(() => findMails(email, /New sign-in/)[0]?.text)
      .toContain('"Pixel 8" signed in');
  });

  it('keeps codes and tokens out of the database', async () => {
    const { accessToken } = await hub.signIn();
    const { code } = await requestCode();
    const database = await connectToDatabase();
    const { rows } = await database.query(
      'SELECT devices::text FROM devices UNION SELECT sign_in_codes::text FROM sign_in_codes',
    );
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${accessToken}|\\b${code}\\b`));
  });
});

describe('access tokens', () => {
  it('expires after 90 days without use', async () => {
    const account = await hub.signIn();
    hub.clock.advanceTime(90 * DAY_MS);
    await expect(account.client.call('GET /account', {})).rejects.toMatchObject({ status: 401 });
  });

  it('is renewed by use', async () => {
    const account = await hub.signIn();
    hub.clock.advanceTime(60 * DAY_MS);
    await account.client.call('GET /account', {});
    hub.clock.advanceTime(60 * DAY_MS);
    expect(await account.client.call('GET /account', {})).toEqual({ user: account.user });
  });
});

describe('with a list of allowed emails', () => {
  it('admits a listed address', async () => {
    await expect(hub.signIn({ email: 'listed@example.org' })).resolves.toHaveProperty(
      'accessToken',
    );
  });

  it('refuses any other address', async () => {
    await expect(hub.signIn({ email: 'unlisted@example.org' })).rejects.toThrow(
      'You need an invitation code',
    );
  });

  it('refuses any other address with an invented invitation', async () => {
    await expect(
      hub.signIn({ email: 'guesser@example.org', inviteCode: 'AAAAAAAA' }),
    ).rejects.toMatchObject({ code: 'unknown_code' });
  });

  it('admits an invited address, then and later', async () => {
    const { createInvite } = await createHousehold();
    await hub.signIn({
      email: 'invited@example.org',
      inviteCode: (await createInvite('read')).code,
    });
    expect(await listNodes(await hub.signIn({ email: 'invited@example.org' }))).toHaveLength(1);
  });
});
