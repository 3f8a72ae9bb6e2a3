import { createCompanionSchema } from '@perron/rules/accounts';
import { getFareClass } from '@perron/rules/fareClasses';
import {
  addCompanion,
  listCompanions,
  removeCompanion,
  updateCompanion,
} from '../services/accounts/companions.js';
import { parseId } from './parseId.js';

function serializeCompanion({ id, userId, name, birthDate }, now) {
  return { id, userId, name, birthDate, fareClass: getFareClass(birthDate, now) };
}

export async function getCompanions({ context, user }, res) {
  const now = context.clock.now();
  const companions = await listCompanions(context, user.id);
  res.json({ companions: companions.map((companion) => serializeCompanion(companion, now)) });
}

export async function postCompanion({ context, user, body }, res) {
  const now = context.clock.now();
  const companion = await addCompanion(context, user.id, createCompanionSchema(now).parse(body));
  res.status(201).json({ companion: serializeCompanion(companion, now) });
}

export async function putCompanion({ context, user, params, body }, res) {
  const now = context.clock.now();
  const fields = createCompanionSchema(now).parse(body);
  const companion = await updateCompanion(context, user.id, parseId(params.id), fields);
  res.json({ companion: serializeCompanion(companion, now) });
}

export async function deleteCompanion({ context, user, params }, res) {
  await removeCompanion(context, user.id, parseId(params.id));
  res.sendStatus(204);
}
