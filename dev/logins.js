/** Test travellers. They sign in like anyone else, with the code from the dev mailbox. */
const EMPTY_LOGIN = {
  email: 'new@example.org',
  label: 'An empty account',
};

export const FAMILY_LOGIN = {
  email: 'sam@example.org',
  label: 'Two companions, a saved card and an active ticket',
  displayName: 'Sam de Vries',
  companions: [
    { name: 'Noor de Vries', age: 7 },
    { name: 'Ria de Vries', age: 67 },
  ],
};

export const TRAVELLER_LOGINS = [EMPTY_LOGIN, FAMILY_LOGIN];
