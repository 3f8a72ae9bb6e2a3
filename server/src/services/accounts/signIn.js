import { issueAuthToken } from './authTokens.js';
import { redeemSignInCode, sendSignInCode } from './signInCodes.js';
import { findOrCreateUser } from './users.js';

const AUDIENCE = 'traveller';

export async function requestSignInCode(context, { email, language, clientAddress }) {
  await sendSignInCode(context, { audience: AUDIENCE, email, language, clientAddress });
}

/** Exchanges a code for a token. The first sign-in of an address creates its account. */
export async function signInWithCode(context, { email, code, language, clientAddress }) {
  await redeemSignInCode(context, { audience: AUDIENCE, email, code, clientAddress });
  const user = await findOrCreateUser(context, { email, language });
  return { user, token: await issueAuthToken(context, user.id) };
}
