import { copyFile, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { execa } from 'execa';
import { describe, expect, onTestFinished, test } from 'vitest';

import { getSamplePath, listSamplePaths } from './sample-photos';

const WORN_TREAD_PATH = getSamplePath('worn', 'tread');

function runScript(name: string, ...scriptArguments: string[]) {
  return execa('npm', ['run', '-s', name, '--', ...scriptArguments], { reject: false });
}

function parseJsonLines(text: string) {
  return text.split('\n').map((line) => JSON.parse(line));
}

describe('analyse', () => {
  test('--json prints one line for three files, named after the tread', async () => {
    const { stdout } = await runScript('analyse', '--json', ...listSamplePaths('worn'));
    expect(parseJsonLines(stdout)).toEqual([
      {
        file: WORN_TREAD_PATH,
        findings: expect.arrayContaining([expect.objectContaining({ severity: 'severe' })]),
        markings: expect.any(Object),
        qualityNotes: [],
        ms: expect.any(Number),
      },
    ]);
  });

  test('the readable report gives the rating', async () => {
    const { stdout } = await runScript('analyse', ...listSamplePaths('worn'));
    expect(stdout).toMatch(/Rating +Seek professional/);
  });

  test('a missing file fails alone', async () => {
    const options = ['--json', '--step', 'tread'];
    const { stdout, exitCode } = await runScript(
      'analyse',
      ...options,
      'missing.jpg',
      WORN_TREAD_PATH,
    );
    expect(parseJsonLines(stdout)).toMatchObject([
      { file: 'missing.jpg', error: expect.stringContaining('no such file') },
      { file: WORN_TREAD_PATH, findings: [{ area: 'tread' }] },
    ]);
    expect(exitCode).toBe(1);
  });

  test('two files without --step are rejected', async () => {
    expect(await runScript('analyse', 'first.jpg', 'second.jpg')).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('Expected 3 files'),
    });
  });
});

describe('evaluate', () => {
  test('errors are counted on the test split only', async () => {
    const directory = await mkdtemp(path.join(tmpdir(), 'treadlight-evaluate-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    await copyFile(WORN_TREAD_PATH, path.join(directory, 'worn.jpg'));
    await copyFile(getSamplePath('sound', 'tread'), path.join(directory, 'sound.jpg'));
    const rows = [
      'file,source,view,label,split',
      'worn.jpg,samples,tread,worn,test',
      'sound.jpg,samples,tread,worn,test',
      'sound.jpg,samples,tread,worn,train',
    ];
    await writeFile(path.join(directory, 'condition.csv'), rows.join('\r\n'));

    const { stdout } = await runScript('evaluate', directory);
    expect(stdout).toMatch(/Worn or scrap tread passed as fine +1\/2 +50\.0% \(9\.5% to 90\.5%\)/);
  });

  test('a directory without labels is rejected', async () => {
    expect(await runScript('evaluate', 'dev/samples')).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('neither condition.csv nor markings.csv'),
    });
  });
});
