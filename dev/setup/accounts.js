import { subMonths } from 'date-fns/subMonths';
import { eq } from 'drizzle-orm';
import { getDutchDate } from '@perron/rules/dutchTime';
import { companions } from '@perron/server/models/companions';
import { users } from '@perron/server/models/users';
import { findOrCreateUser } from '@perron/server/services/accounts/users';
import { TRAVELLER_LOGINS } from '../logins.js';

/** Returns a birth date half a year from a birthday, so that `age` holds for months. */
function getBirthDateForAge(age, now) {
  return getDutchDate(subMonths(now, age * 12 + 6));
}

/** Creates the account that `login` (see logins.js) describes, and returns its user row. */
export async function createTraveller(
  context,
  { email, displayName, birthDate, language, companions: people = [] },
) {
  const now = context.clock.now();
  const user = await findOrCreateUser(context, { email, displayName, birthDate, language });
  for (const { name, age } of people) {
    await context.database
      .insert(companions)
      .values({ userId: user.id, name, birthDate: getBirthDateForAge(age, now), createdAt: now });
  }
  return user;
}

async function seedTravellers(context) {
  for (const login of TRAVELLER_LOGINS) {
    const userCount = await context.database.$count(users, eq(users.email, login.email));
    if (userCount === 0) await createTraveller(context, login);
  }
}

export function setUpAccounts() {
  return {
    logins: TRAVELLER_LOGINS.map(({ label, email }) => ({ label, email })),
    seed: seedTravellers,
  };
}
