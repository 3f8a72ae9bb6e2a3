const WALKABLE_HIGHWAYS = new Set(
  `footway pedestrian path steps corridor elevator platform cycleway track living_street residential
  service unclassified road tertiary tertiary_link secondary secondary_link primary primary_link`.split(
    /\s+/,
  ),
);
const UNBUILT_HIGHWAYS = new Set(['construction', 'proposed', 'abandoned', 'razed']);
const ALLOWED = new Set(['yes', 'designated', 'permissive']);
const FORBIDDEN = new Set(['no', 'private', 'use_sidepath']);
const SIDEWALKS = new Set(['both', 'left', 'right', 'yes']);

const LANDMARK_TAGS = Object.entries({
  aeroway: 'aerodrome',
  amenity:
    'arts_centre cinema clinic college conference_centre courthouse events_venue hospital library marketplace place_of_worship school theatre townhall university',
  historic: 'castle fort monument',
  leisure: 'beach_resort park sports_centre stadium water_park',
  office: 'diplomatic government',
  place: 'square',
  shop: 'department_store mall',
  tourism: 'aquarium attraction camp_site gallery hostel hotel museum theme_park zoo',
}).map(([key, values]) => [key, new Set(values.split(' '))]);

const TOWN_IMPORTANCES = new Map([
  ['city', 0.9],
  ['town', 0.6],
  ['village', 0.3],
  ['hamlet', 0],
]);
const NAME_KEY = /^(name:[a-z]{2}(-\w+)?|(alt|short|official|int|loc)_name)$/;

export function isWalkable(tags) {
  const isPlatform = tags.railway === 'platform';
  if (!tags.highway && !isPlatform) return false;
  if (UNBUILT_HIGHWAYS.has(tags.highway) || FORBIDDEN.has(tags.foot)) return false;
  if (ALLOWED.has(tags.foot)) return true;
  if (FORBIDDEN.has(tags.access) || tags.motorroad === 'yes') return false;
  return isPlatform || WALKABLE_HIGHWAYS.has(tags.highway) || SIDEWALKS.has(tags.sidewalk);
}

export function hasStairs(tags) {
  return tags.highway === 'steps' && tags.wheelchair !== 'yes' && tags['ramp:wheelchair'] !== 'yes';
}

/** The address register uses the formal name of Den Haag; timetables and travellers do not. */
export function getAddressTown(tags) {
  return tags['addr:city'] === "'s-Gravenhage" ? 'Den Haag' : tags['addr:city'];
}

function getOtherNames(tags) {
  const names = Object.keys(tags)
    .filter((key) => NAME_KEY.test(key))
    .flatMap((key) => tags[key].split(';'));
  return [...new Set(names)].filter((name) => name !== tags.name);
}

/** Returns the town or landmark that `tags` describe, without its position, or null. */
export function describePlace(tags) {
  if (!tags.name) return null;
  const isTown = TOWN_IMPORTANCES.has(tags.place);
  if (!isTown && !LANDMARK_TAGS.some(([key, values]) => values.has(tags[key]))) return null;
  const names = { label: tags.name, otherNames: getOtherNames(tags) };
  if (isTown) return { kind: 'town', ...names, importance: TOWN_IMPORTANCES.get(tags.place) };
  // A Wikipedia article is the best available sign that a landmark is widely known.
  return {
    kind: 'landmark',
    ...names,
    town: getAddressTown(tags),
    importance: tags.wikipedia ? 0.7 : 0,
  };
}

/** Returns the postcode in `tags`, a Dutch one as "1012 AB", or null. */
export function getPostcode(tags) {
  const match = /^(\d{4,5}) ?([A-Z]{2})?$/.exec(tags['addr:postcode']?.trim().toUpperCase());
  return match && match.slice(1).join(' ').trim();
}
