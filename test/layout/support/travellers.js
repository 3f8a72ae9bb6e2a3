import { signInWithCard } from '../../support/swipeTrips.js';

/** One companion of each fare class. */
export const COMPANIONS = [
  { name: 'Greet Daalman', age: 67 },
  { name: 'Fien Verhoef', age: 3 },
  { name: 'Milo Verhoef', age: 7 },
  { name: 'Lotte Verhoef', age: 13 },
];

export function signInWithCompanions(server) {
  return signInWithCard(server, { displayName: 'Sanne Verhoef', companions: COMPANIONS });
}
