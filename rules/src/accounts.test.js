import assert from 'node:assert/strict';
import { test } from 'node:test';
import { codeSchema, createCompanionSchema, emailSchema } from './accounts.js';

// It is already 8 January in the Netherlands.
const companionSchema = createCompanionSchema(new Date('2027-01-07T23:30:00Z'));

const COMPANION_CASES = [
  ['a name of 40 characters', { name: 'n'.repeat(40) }, true],
  ['a name of 41 characters', { name: 'n'.repeat(41) }, false],
  ['a name of spaces', { name: '   ' }, false],
  ['a name of zero-width spaces', { name: '\u200b\u200b' }, false],
  ['a name with a line break', { name: 'Noor\nAdult' }, false],
  ['a name with a bidirectional override', { name: 'Noor\u202e' }, false],
  ['a Persian name with a zero-width non-joiner', { name: 'علی\u200cرضا' }, true],
  ["today's Dutch date as birth date", { birthDate: '2027-01-08' }, true],
  ['a birth date in the future', { birthDate: '2027-01-09' }, false],
  ['29 February of a common year', { birthDate: '2019-02-29' }, false],
  ['a birth date in year 0', { birthDate: '0000-01-01' }, false],
];

for (const [description, fields, isValid] of COMPANION_CASES) {
  test(`a companion with ${description} is ${isValid ? 'accepted' : 'refused'}`, () => {
    const companion = { name: 'Noor', birthDate: '2019-05-01', ...fields };
    assert.equal(companionSchema.safeParse(companion).success, isValid);
  });
}

test('a code may be typed with Arabic digits and spaces', () => {
  assert.equal(codeSchema.parse('١٢٣ ٤٥٦'), '123456');
});

test('an email address cannot carry a second mail header', () => {
  assert.equal(emailSchema.safeParse('a@example.org\r\nBcc: b@example.org').success, false);
});
