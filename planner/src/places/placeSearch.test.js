import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { buildPlaceIndex } from './placeIndex.js';
import { createPlaceSearch } from './placeSearch.js';

const STOPS = [
  ['Mariënberg', 52.509, 6.575, 'train'],
  ["'s-Hertogenbosch", 51.69, 5.293, 'train'],
  ["'s-Hertogenbosch Oost", 51.7, 5.318, 'train'],
  ['Utrecht Overvecht', 52.11, 5.126, 'train'],
  ['Utrecht Centraal', 52.089, 5.11, 'train'],
  ['Utrecht, CS Centrumzijde', 52.09, 5.111, 'bus'],
  ['Utrecht, Mariaplaats', 52.089, 5.117, 'bus'],
  ['Den Haag HS', 52.07, 4.322, 'train'],
  ['Den Haag Centraal', 52.081, 4.324, 'train'],
  ['Rotterdam, Rotterdam The Hague Airport', 51.949, 4.434, 'bus'],
  ['Ede, Kerkstraat', 52.04, 5.67, 'bus'],
  ['Venlo, Kerkstraat', 51.37, 6.17, 'bus'],
  ['Venlo, St. Annaplein', 51.371, 6.172, 'bus'],
  ['Valkenburg, Centrum', 50.864, 5.83, 'bus'],
  ['Valkenburg, Dorp', 52.18, 4.43, 'bus'],
  ['Pontsteiger', 52.393, 4.886, 'ferry'],
].map(([label, lat, lon, mode]) => ({
  stopId: label,
  label,
  lat,
  lon,
  modes: [mode],
  departureCount: 100,
}));

const MAP_PLACES = [
  { kind: 'town', label: 'Amsterdam', lat: 52.373, lon: 4.893 },
  { kind: 'town', label: 'Ede', lat: 52.045, lon: 5.665 },
  { kind: 'landmark', label: 'Rijksmuseum', town: 'Amsterdam', lat: 52.36, lon: 4.885 },
  {
    kind: 'landmark',
    label: 'Vredespaleis',
    otherNames: ['Peace Palace'],
    town: 'Den Haag',
    lat: 52.087,
    lon: 4.296,
  },
  { kind: 'street', label: 'Damrak', town: 'Amsterdam', lat: 52.376, lon: 4.897 },
  { kind: 'street', label: 'Burgemeester de Vlugtlaan', town: 'Amsterdam', lat: 52.381, lon: 4.83 },
  { kind: 'street', label: 'Lange Poten', town: 'Den Haag', lat: 52.079, lon: 4.315 },
  { kind: 'postcode', label: '1012 LG', town: 'Amsterdam', lat: 52.377, lon: 4.898 },
];

const { searchPlaces, findNearestPlace } = createPlaceSearch(STOPS, buildPlaceIndex(MAP_PLACES));

describe('searchPlaces', () => {
  const EXPECTED_LABELS_BY_QUERY = {
    marienberg: 'Mariënberg',
    'Den Bosch': "'s-Hertogenbosch",
    's hertogenbosch': "'s-Hertogenbosch",
    '’S-HERTOGENBOSCH': "'s-Hertogenbosch",
    'Utrecht CS': 'Utrecht Centraal',
    'centraal utrecht': 'Utrecht Centraal',
    'Utrecht Central Station': 'Utrecht Centraal',
    utr: 'Utrecht Centraal',
    'The Hague': 'Den Haag Centraal',
    'la hay': 'Den Haag Centraal',
    海牙: 'Den Haag Centraal',
    海牙中央车站: 'Den Haag Centraal',
    لاهاي: 'Den Haag Centraal',
    denhaag: 'Den Haag Centraal',
    'peace palace': 'Vredespaleis',
    'rijks museum': 'Rijksmuseum',
    'sint annaplein': 'Venlo, St. Annaplein',
    'kerkstr. venlo': 'Venlo, Kerkstraat',
    'Burg. de Vlugtln': 'Burgemeester de Vlugtlaan',
    'Damrak 70, Amsterdam': 'Damrak',
    'Lange Poten, The Hague': 'Lange Poten',
    '1012lg': '1012 LG',
    'Damrak 1, 1012 LG Amsterdam': '1012 LG',
  };
  for (const [query, expectedLabel] of Object.entries(EXPECTED_LABELS_BY_QUERY)) {
    it(`ranks ${expectedLabel} first for "${query}"`, () => {
      assert.equal(searchPlaces(query)[0]?.label, expectedLabel);
    });
  }

  it('forgives any one typo', () => {
    const word = 'rijksmuseum';
    const property = fc.property(
      fc.nat(word.length - 2),
      fc.constantFrom(...'abcdefghijklmnopqrstuvwxyz'),
      (index, letter) => {
        const letters = [...word];
        const typos = [
          letters.toSpliced(index, 1),
          letters.toSpliced(index, 1, letter),
          letters.toSpliced(index, 0, letter),
          letters.toSpliced(index, 2, word[index + 1], word[index]),
        ];
        for (const typo of typos)
          assert.equal(searchPlaces(typo.join(''))[0]?.label, 'Rijksmuseum');
      },
    );
    fc.assert(property, { seed: 5 });
  });

  it('ranks a stop that matches as typed above a station that needs a typo', () => {
    assert.deepEqual(
      searchPlaces('maria').map((place) => place.label),
      ['Utrecht, Mariaplaats', 'Mariënberg'],
    );
  });

  it('lists one stop name in two towns twice, each with its town', () => {
    assert.deepEqual(
      searchPlaces('kerkstraat')
        .map((place) => place.town)
        .sort(),
      ['Ede', 'Venlo'],
    );
  });

  it('ranks the nearer of two equal matches first', () => {
    const findFirstTown = (position) => searchPlaces('kerkstraat', { position })[0].town;
    assert.deepEqual(
      [
        { lat: 52, lon: 5.6 },
        { lat: 51.4, lon: 6.2 },
      ].map(findFirstTown),
      ['Ede', 'Venlo'],
    );
  });

  it('lists a town once when both the timetable and the map have it', () => {
    assert.equal(searchPlaces('ede').filter((place) => place.kind === 'town').length, 1);
  });

  it('keeps two distant towns of one name apart', () => {
    assert.equal(searchPlaces('valkenburg').filter((place) => place.kind === 'town').length, 2);
  });

  it('gives the nearest town to a stop whose name has none', () => {
    assert.equal(searchPlaces('pontsteiger')[0].town, 'Amsterdam');
  });

  it('does not treat another postcode as a typo', () => {
    assert.deepEqual(searchPlaces('1013 LG'), []);
  });

  it('returns distinct places for arbitrary text', () => {
    const words = fc.array(
      fc.oneof(
        fc.string({ unit: 'binary' }),
        fc.constantFrom('den', 'haag', 'cs', 'constructor', '1012'),
      ),
    );
    const property = fc.property(words, (queryWords) => {
      const ids = searchPlaces(queryWords.join(' ')).map((place) => place.id);
      assert.equal(new Set(ids).size, ids.length);
    });
    fc.assert(property, { seed: 5, numRuns: 500 });
  });

  it('finds nothing before any import', () => {
    assert.deepEqual(createPlaceSearch([]).searchPlaces('utrecht'), []);
  });
});

describe('findNearestPlace', () => {
  it('returns the nearest landmark or stop', () => {
    assert.equal(findNearestPlace({ lat: 52.361, lon: 4.885 }, 500).label, 'Rijksmuseum');
  });

  it('returns null when nothing lies within the radius', () => {
    assert.equal(findNearestPlace({ lat: 54, lon: 3 }, 500), null);
  });
});
