import { placeQuerySchema, pointQuerySchema, walkQuerySchema } from '@perron/rules/places';
import { namePoint, searchPlaces } from '../services/places/places.js';
import { planWalk } from '../services/places/walks.js';

export function getPlaces(req, res) {
  const { query, position } = placeQuerySchema.parse(req.query);
  res.json({ places: searchPlaces(req.context, query, position) });
}

export function getNearestPlace(req, res) {
  res.json({ place: namePoint(req.context, pointQuerySchema.parse(req.query)) });
}

export function getWalk(req, res) {
  res.json({ walk: planWalk(req.context, walkQuerySchema.parse(req.query)) });
}
