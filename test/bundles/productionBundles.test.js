import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { MOBILE_PROJECT_DIRECTORY, spawnExpo } from '@perron/dev/expoCli';
import { TRAVELLER_LOGINS } from '@perron/dev/logins';
import { TEST_CARDS } from '@perron/dev/testCards';

const PRODUCT_WORKSPACES = ['locales', 'mobile', 'rules'];
const DEV_ONLY_STRINGS = [
  ...TRAVELLER_LOGINS.map((login) => login.email),
  ...Object.values(TEST_CARDS).map((card) => card.number),
];
// The Hermes compiler has no build for Linux on Arm.
const BYTECODE_FLAGS =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

let outputDirectory;

before(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'perron-bundles-'));
  const expo = spawnExpo(
    ['export', '--source-maps', ...BYTECODE_FLAGS, '--output-dir', outputDirectory],
    {
      directory: MOBILE_PROJECT_DIRECTORY,
      environment: { API_URL: 'https://perron.example.org' },
      stdout: 'ignore',
    },
  );
  const [exitCode] = await once(expo, 'exit');
  assert.equal(exitCode, 0, 'exit status of expo export');
});

after(() => rm(outputDirectory, { recursive: true }));

async function getBundlePath(platform) {
  const metadata = JSON.parse(await readFile(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  return path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
}

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle is built from the product's workspaces only`, async () => {
    const { sources } = JSON.parse(await readFile(`${await getBundlePath(platform)}.map`, 'utf8'));

    const workspaces = sources
      .filter((source) => !source.includes('node_modules'))
      .flatMap((source) => source.match(/^\/(\w+)\//)?.[1] ?? []);

    assert.deepEqual([...new Set(workspaces)].sort(), PRODUCT_WORKSPACES);
  });

  test(`the ${platform} bundle holds no test login or test card`, async () => {
    const bundle = await readFile(await getBundlePath(platform));

    assert.deepEqual(
      DEV_ONLY_STRINGS.filter((text) => bundle.includes(text)),
      [],
    );
  });
}
