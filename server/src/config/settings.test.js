import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { databaseSettings } from './coreSettings.js';
import { parseSettings } from './parseSettings.js';
import { adapterSettings, serverSettings } from './settings.js';

test('.env.example lists exactly the settings of the server', () => {
  const example = readFileSync(new URL('../../../.env.example', import.meta.url), 'utf8');
  const listedNames = Array.from(example.matchAll(/^(?:# )?([A-Z_]+)=/gm), ([, name]) => name);
  assert.deepEqual(
    listedNames.sort(),
    Object.keys({ ...serverSettings, ...adapterSettings }).sort(),
  );
});

test('an empty variable counts as missing', () => {
  assert.throws(
    () => parseSettings(databaseSettings, { DATABASE_URL: '' }),
    /DATABASE_URL is missing/,
  );
});

test('an invalid variable is named without its value', () => {
  assert.throws(
    () => parseSettings(databaseSettings, { DATABASE_URL: 'mysql://sam:secret@localhost/perron' }),
    ({ message }) => message.includes('DATABASE_URL is invalid') && !message.includes('secret'),
  );
});
