import { mkdir, readdir, readFile, stat, symlink, utimes, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { createNodeDisk } from '@tuckloft/agent/disk/node-disk';
import { findFreePort } from '@tuckloft/dev/server/free-port';
import { describe, expect, it } from 'vitest';
import { flipFirstByte } from '../support/vault/disk-tree';
import { generateEmail } from '../support/system/hub-fixture';
import {
  buildTestPrograms,
  createCommandLine,
  startBuiltSystem,
} from '../support/programs/program-fixture';
import { setUpSystemSuite } from '../support/system/system-suite';
import { createTemporaryDirectory } from '../support/temporary-directory';

const { hub, cleanup, fileCleanup } = await setUpSystemSuite();
const programs = await buildTestPrograms(fileCleanup);
const { commandLine, privateDirectory, agent } = await startBuiltSystem(fileCleanup, programs, hub);

async function runCommand(...commandArguments: string[]): Promise<string> {
  return (await commandLine.start(...commandArguments).waitForSuccess()).stdout;
}

async function createLocalTree(textsByPath: Record<string, string> = {}): Promise<string> {
  const directory = await createTemporaryDirectory(cleanup);
  for (const [path, text] of Object.entries(textsByPath)) {
    await mkdir(dirname(join(directory, path)), { recursive: true });
    await writeFile(join(directory, path), text);
  }
  return directory;
}

async function putTree(
  textsByPath: Record<string, string>,
  remotePath: string,
  ...options: string[]
) {
  return runCommand(
    'put',
    ...options,
    `${await createLocalTree(textsByPath)}/.`,
    `attic:private/${remotePath}`,
  );
}

async function readTexts(directory: string): Promise<Record<string, string>> {
  const texts: Record<string, string> = {};
  for (const name of await readdir(directory))
    texts[name] = await readFile(join(directory, name), 'utf8');
  return texts;
}

describe('put and get', () => {
  it('round-trip a tree with its empty folders, empty files and times', async () => {
    const source = await createLocalTree({ 'docs/a #1?.txt': 'first', 'docs/deep/empty.txt': '' });
    await mkdir(join(source, 'docs/nothing'));
    const modifiedAt = new Date('2019-02-03T10:00:00Z');
    await utimes(join(source, 'docs/a #1?.txt'), modifiedAt, modifiedAt);
    const output = join(await createLocalTree(), 'new');

    await runCommand('put', join(source, 'docs/'), 'attic:private/round-trip');
    await runCommand('get', 'attic:private/round-trip/docs', output);

    expect((await readdir(output, { recursive: true })).sort()).toEqual(
      (await readdir(source, { recursive: true })).sort(),
    );
    expect(await readFile(join(output, 'docs/a #1?.txt'), 'utf8')).toBe('first');
    expect((await stat(join(output, 'docs/a #1?.txt'))).mtime).toEqual(modifiedAt);
  });

  it('put keeps both when a name holds other content, and only once', async () => {
    await putTree({ 'a.txt': 'old' }, 'keep-both');

    expect(await putTree({ 'A.txt': 'new' }, 'keep-both')).toContain('the copy is "A (2).txt"');
    expect(await putTree({ 'A.txt': 'new' }, 'keep-both')).toBe(
      'Copied 0 files (0 B), skipped 1 already there\n',
    );

    expect(await readTexts(join(privateDirectory, 'keep-both'))).toEqual({
      'a.txt': 'old',
      'A (2).txt': 'new',
    });
  });

  it('put --replace stores a new version', async () => {
    await putTree({ 'a.txt': 'old', 'b.txt': 'same' }, 'replace');

    const output = await putTree({ 'a.txt': 'new', 'b.txt': 'same' }, 'replace', '--replace');

    expect(output).toBe('Copied 1 file (3 B), skipped 1 already there\n');
    expect(await readTexts(join(privateDirectory, 'replace'))).toEqual({
      'a.txt': 'new',
      'b.txt': 'same',
    });
  });

  it('put --replace repairs a damaged copy instead of skipping it', async () => {
    await putTree({ 'a.txt': 'same' }, 'repair');
    await flipFirstByte(createNodeDisk(privateDirectory), '/repair/a.txt');

    await putTree({ 'a.txt': 'same' }, 'repair', '--replace');

    expect(await readTexts(join(privateDirectory, 'repair'))).toEqual({ 'a.txt': 'same' });
  });

  it('put merges two Unicode spellings of a name only when the bytes are equal', async () => {
    await putTree(
      {
        'caf\u00e9.txt': 'same',
        'cafe\u0301.txt': 'same',
        '\u00f1.txt': 'one',
        'n\u0303.txt': 'two',
      },
      'unicode',
    );

    const texts = await readTexts(join(privateDirectory, 'unicode'));
    expect(Object.values(texts).sort()).toEqual(['one', 'same', 'two']);
  });

  it('get keeps a different local file, and adds its copy only once', async () => {
    await putTree({ 'a.txt': 'remote' }, 'collision');
    const output = await createLocalTree({ 'a.txt': 'edited' });

    await runCommand('get', 'attic:private/collision/a.txt', output);
    const secondOutput = await runCommand('get', 'attic:private/collision/a.txt', output);

    expect(secondOutput).toContain('skipped 1 already there');
    expect(await readTexts(output)).toEqual({ 'a.txt': 'edited', 'a (2).txt': 'remote' });
  });

  it('put names a symbolic link that it skips', async () => {
    const source = await createLocalTree({ 'a.txt': 'kept' });
    await symlink(source, join(source, 'loop'));

    const { exitCode, stderr } = await commandLine.run('put', `${source}/.`, 'attic:private/links');

    expect({ exitCode, stderr }).toEqual({
      exitCode: 0,
      stderr: `Skipped ${source}/loop: not a regular file or folder\n`,
    });
    expect(await readdir(join(privateDirectory, 'links'))).toEqual(['a.txt']);
  });
});

describe('ls', () => {
  it('lists a folder without control characters', async () => {
    await putTree({ 'sub/b.txt': 'b', 'red\u001b[31m.txt': 'abc' }, 'listing');

    expect(await runCommand('ls', 'ATTIC:Private/listing/')).toMatch(
      /^ +- .* sub\/\n +3 B .* red\?\[31m\.txt\n$/,
    );
  });

  it('prints one file as JSON, with the device given by id', async () => {
    await putTree({ 'a.txt': 'abc' }, 'json');

    const output = await runCommand('ls', '--json', `${agent.node.id}:private/json/a.txt`);

    expect(JSON.parse(output)).toMatchObject([{ path: '/json/a.txt', sizeBytes: 3 }]);
  });
});

describe('a failure prints one line and exits with 1', () => {
  it.each([
    [['ls', 'attic'], 'Write "attic" as DEVICE:private/path or DEVICE:shared/path'],
    [['ls', 'cellar:private'], 'No device is named "cellar". Your devices: attic'],
    [['ls', 'attic:private/../shared'], 'A name cannot be ".."'],
    [['get', 'attic:private/absent', privateDirectory], 'attic:private/absent does not exist'],
    [['put', 'absent.txt', 'attic:private'], 'absent.txt: no such file or directory'],
  ])('%j', async (commandArguments, message) => {
    expect(await commandLine.run(...commandArguments)).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: `tuckloft: ${message}\n`,
    });
  });

  it('before get creates its output directory', async () => {
    const parentDirectory = await createTemporaryDirectory(cleanup);

    const result = await commandLine.run(
      'get',
      'attic:private/absent',
      join(parentDirectory, 'new'),
    );

    expect(result.exitCode).toBe(1);
    expect(await readdir(parentDirectory)).toEqual([]);
  });

  it('after logout', async () => {
    const otherCommandLine = await createCommandLine(cleanup, programs);
    await otherCommandLine.signIn(hub, generateEmail());
    await otherCommandLine.start('logout').waitForSuccess();

    expect(await otherCommandLine.run('ls')).toMatchObject({
      exitCode: 1,
      stderr: `tuckloft: You are not signed in. Run: tuckloft login --hub ${hub.url} --email EMAIL\n`,
    });
  });

  it('when login cannot reach the server', async () => {
    const hubUrl = `http://127.0.0.1:${await findFreePort()}`;
    const otherCommandLine = await createCommandLine(cleanup, programs);

    const result = await otherCommandLine.run('login', '--hub', hubUrl, '--email', generateEmail());

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: `tuckloft: The server at ${hubUrl} cannot be reached\n`,
    });
  });

  it('when login reads a wrong code', async () => {
    const email = generateEmail();
    const login = (await createCommandLine(cleanup, programs)).start(
      'login',
      '--hub',
      hub.url,
      '--email',
      email,
    );
    await login.waitForOutput(/Enter the code/);

    login.writeInput(hub.mail.findSignInCode(email) === '000000' ? '111111\n' : '000000\n');

    const { exitCode, stderr } = await login.waitForExit();
    expect(exitCode).toBe(1);
    expect(stderr).toMatch(/\ntuckloft: That code is not right.*\n$/);
  });
});
