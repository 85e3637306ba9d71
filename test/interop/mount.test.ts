import { randomBytes } from 'node:crypto';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { buildTestPrograms, startBuiltSystem } from '../support/programs/program-fixture';
import { startProgram } from '../support/programs/running-program';
import { setUpSystemSuite } from '../support/system/system-suite';
import { createTemporaryDirectory } from '../support/temporary-directory';

const FILE_COUNT = 5_000;
const DIRECTORY_COUNT = 10;
const LITMUS_SUMMARY_PATTERN = /summary for `(\w+)': of (\d+) tests run: (\d+) passed/g;

const { hub, cleanup, fileCleanup } = await setUpSystemSuite();
const { commandLine, privateDirectory } = await startBuiltSystem(
  fileCleanup,
  await buildTestPrograms(fileCleanup),
  hub,
);

async function startMount() {
  const mount = commandLine.start('mount', 'attic:private');
  cleanup.add(mount.stop);
  const [, printedUrl = ''] = await mount.waitForOutput(/URL: (\S+)\n/);
  const { origin, username, password } = new URL(printedUrl);
  return { mount, url: `${origin}/`, username, password };
}

it('passes all of the basic and http suites of litmus, and at least 95 tests in total', async () => {
  const { url, username, password } = await startMount();
  // litmus writes its logs to the working directory.
  const directory = await createTemporaryDirectory(cleanup);

  const { stdout } = await startProgram(cleanup, [
    'env',
    '-C',
    directory,
    'litmus',
    '-k',
    url,
    username,
    password,
  ]).waitForExit();

  const suites = [...stdout.matchAll(LITMUS_SUMMARY_PATTERN)].map(
    ([, name, runCount, passCount]) => ({
      name,
      passCount: Number(passCount),
      isClean: passCount === runCount,
    }),
  );
  expect(
    suites.filter(({ isClean }) => isClean).map(({ name }) => name),
    stdout,
  ).toEqual(expect.arrayContaining(['basic', 'http']));
  expect(
    suites.reduce((sum, { passCount }) => sum + passCount, 0),
    stdout,
  ).toBeGreaterThanOrEqual(95);
});

it('gives rclone back every byte of 5,000 files that it copied', async () => {
  const { url, username, password } = await startMount();
  const sourceDirectory = await createTemporaryDirectory(cleanup);
  for (let index = 0; index < FILE_COUNT; index++) {
    const directory = join(sourceDirectory, `folder ${index % DIRECTORY_COUNT}`);
    if (index < DIRECTORY_COUNT) await mkdir(directory);
    await writeFile(join(directory, `é #${index}%20+.bin`), randomBytes(index));
  }
  const environment = {
    RCLONE_CONFIG: join(await createTemporaryDirectory(cleanup), 'rclone.conf'),
    RCLONE_WEBDAV_URL: url,
    RCLONE_WEBDAV_HEADERS: `Authorization,Basic ${btoa(`${username}:${password}`)}`,
    RCLONE_TRANSFERS: '32',
    RCLONE_CHECKERS: '32',
    RCLONE_RETRIES: '1',
  };
  // The flag needs rclone 1.63 or later. Without it rclone makes 100 requests a second at most.
  const runRclone = (...command: string[]) =>
    startProgram(
      cleanup,
      ['rclone', ...command, sourceDirectory, ':webdav:copy', '--webdav-pacer-min-sleep=0'],
      environment,
    ).waitForSuccess();

  await runRclone('copy');
  const { stderr } = await runRclone('check', '--download');

  expect(stderr).toContain(`${FILE_COUNT} matching files`);
  expect(await readdir(join(privateDirectory, 'copy'), { recursive: true })).toHaveLength(
    FILE_COUNT + DIRECTORY_COUNT,
  );
});

it('exits cleanly on Ctrl-C', async () => {
  const { mount } = await startMount();

  expect(await mount.stop('SIGINT')).toMatchObject({ exitCode: 0, stderr: '' });
});
