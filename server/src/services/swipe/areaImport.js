import { z } from 'zod';
import { swipeAreas } from '../../models/swipeAreas.js';
import { OperatorError } from '../../OperatorError.js';
import { findLatestTable } from '../planning/tableVersions.js';

const COORDINATE_MESSAGE =
  'expected WGS84 [longitude, latitude] in the Netherlands; convert other systems to EPSG:4326';

// The bounds catch Dutch grid coordinates (EPSG:28992) and swapped axes. An altitude is dropped.
const positionSchema = z
  .array(z.number())
  .refine(([lon, lat]) => lon > 2 && lon < 8 && lat > 50 && lat < 56, COORDINATE_MESSAGE)
  .transform(([lon, lat]) => [lon, lat]);
const ringSchema = z
  .array(positionSchema)
  .min(4)
  .refine(
    (ring) => String(ring[0]) === String(ring.at(-1)),
    'a ring must end at its first position',
  );
const polygonSchema = z.array(ringSchema).min(1);
const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: polygonSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonSchema).min(1) }),
]);

function hasName(feature, name) {
  return Object.values(feature?.properties ?? {}).some(
    (value) => String(value).trim().toLowerCase() === name.toLowerCase(),
  );
}

function selectFeature(features, name) {
  const matches =
    features.length === 1 ? features : features.filter((feature) => hasName(feature, name));
  if (matches.length !== 1) {
    throw new OperatorError(
      `${matches.length} of ${features.length} features have a property equal to "${name}"; expected 1.`,
    );
  }
  return matches[0];
}

/** Returns the polygon in `geoJson`: a geometry, a feature, or a collection's feature `name`. */
export function parseAreaGeometry(geoJson, name) {
  const feature = Array.isArray(geoJson?.features)
    ? selectFeature(geoJson.features, name)
    : geoJson;
  const result = geometrySchema.safeParse(feature?.geometry ?? feature);
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new OperatorError(`Invalid GeoJSON at ${['geometry', ...path].join('.')}: ${message}.`);
  }
  return result.data;
}

async function assertKnownOperator(database, operatorId) {
  const fareTable = await findLatestTable({ database }, 'fares');
  const operatorIds = fareTable?.content.operators.map((operator) => operator.id) ?? [];
  if (!operatorIds.includes(operatorId)) {
    throw new OperatorError(
      `Operator "${operatorId}" is not in the imported fare table, which has [${operatorIds.join(', ')}].`,
    );
  }
}

/** Replaces the swipe area and returns its geometry. Servers use it from their next request. */
export async function importSwipeArea({ database, clock }, geoJson, { name, operatorId }) {
  const geometry = parseAreaGeometry(geoJson, name);
  await assertKnownOperator(database, operatorId);
  await database.transaction(async (transaction) => {
    await transaction.delete(swipeAreas);
    await transaction
      .insert(swipeAreas)
      .values({ name, operatorId, geometry, importedAt: clock.now() });
  });
  return geometry;
}
