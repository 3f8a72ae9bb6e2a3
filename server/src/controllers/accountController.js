import { codeRequestSchema, createProfileSchema, tokenRequestSchema } from '@perron/rules/accounts';
import { getBearerToken } from '../middlewares/requireUser.js';
import { deleteAccount } from '../services/accounts/accountDeletion.js';
import { revokeAuthToken } from '../services/accounts/authTokens.js';
import { requestSignInCode, signInWithCode } from '../services/accounts/signIn.js';
import { updateProfile } from '../services/accounts/users.js';

function serializeUser(user) {
  const { id, email, displayName, birthDate, language, paymentCustomerId, createdAt } = user;
  const authUid = email;
  return { id, authUid, email, displayName, birthDate, language, paymentCustomerId, createdAt };
}

export async function postCode({ context, body, clientAddress }, res) {
  await requestSignInCode(context, { ...codeRequestSchema.parse(body), clientAddress });
  res.sendStatus(204);
}

export async function postToken({ context, body, clientAddress }, res) {
  const request = { ...tokenRequestSchema.parse(body), clientAddress };
  const { token, user } = await signInWithCode(context, request);
  res.set('Cache-Control', 'no-store').json({ token, user: serializeUser(user) });
}

export async function deleteToken(req, res) {
  await revokeAuthToken(req.context, getBearerToken(req));
  res.sendStatus(204);
}

export function getProfile(req, res) {
  res.json({ user: serializeUser(req.user) });
}

export async function patchProfile({ context, user, body }, res) {
  const changes = createProfileSchema(context.clock.now()).parse(body);
  res.json({ user: serializeUser(await updateProfile(context, user.id, changes)) });
}

export async function deleteProfile({ context, user }, res) {
  await deleteAccount(context, user.id);
  res.sendStatus(204);
}
