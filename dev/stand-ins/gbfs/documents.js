const STATUS_TTL_SECONDS = 60;
const STATIC_TTL_SECONDS = 3600;
const VEHICLE_TYPE_ID = 'standard';
const RANGE_METERS = 60_000;

const VERSION_2_FORMAT = {
  formatFlag: (flag) => flag,
  formatTime: (date) => Math.floor(date.getTime() / 1000),
  formatText: (text) => text,
  formatFeedList: (feeds) => ({ nl: { feeds } }),
  countField: 'num_bikes_available',
  systemFields: { language: 'nl' },
};
const FORMATS_BY_VERSION = {
  '1.0': { ...VERSION_2_FORMAT, formatFlag: Number },
  2.3: VERSION_2_FORMAT,
  '3.0': {
    ...VERSION_2_FORMAT,
    formatTime: (date) => date.toISOString(),
    formatText: (text) => [{ language: 'nl', text }],
    formatFeedList: (feeds) => ({ feeds }),
    countField: 'num_vehicles_available',
    systemFields: {
      languages: ['nl'],
      opening_hours: '24/7',
      feed_contact_email: 'gbfs@example.org',
    },
  },
};

function createStationStatus(station, format, now) {
  return {
    station_id: station.id,
    [format.countField]: station.count,
    num_docks_available: station.capacity - station.count,
    is_installed: format.formatFlag(true),
    is_renting: format.formatFlag(station.isRenting),
    is_returning: format.formatFlag(true),
    last_reported: format.formatTime(now),
  };
}

/** Each site also has one reserved and one disabled vehicle, which must not be counted. */
function createVehicles(site, rentalUrl) {
  return Array.from({ length: site.count + 2 }, (_, index) => ({
    vehicle_id: `${site.id}-${index}`,
    vehicle_type_id: VEHICLE_TYPE_ID,
    lat: site.lat,
    lon: site.lon,
    is_reserved: index === site.count,
    is_disabled: index === site.count + 1,
    current_range_meters: RANGE_METERS,
    rental_uris: { web: rentalUrl },
  }));
}

/** Returns, by GBFS name, a function for the `data` of each document that `provider` publishes. */
function getDataBuilders(provider, { format, rentalUrl, now }) {
  const { id, name, formFactor, stations, parkingSites } = provider;
  const builders = {
    system_information: () => ({
      system_id: id,
      name: format.formatText(name),
      timezone: 'Europe/Amsterdam',
      url: rentalUrl,
      ...format.systemFields,
    }),
  };
  if (formFactor) {
    builders.vehicle_types = () => ({
      vehicle_types: [
        {
          vehicle_type_id: VEHICLE_TYPE_ID,
          form_factor: formFactor,
          propulsion_type: 'electric',
          max_range_meters: RANGE_METERS,
        },
      ],
    });
  }
  if (stations) {
    builders.station_information = () => ({
      stations: stations.map((station) => ({
        station_id: station.id,
        name: format.formatText(station.name),
        lat: station.lat,
        lon: station.lon,
      })),
    });
    builders.station_status = () => ({
      stations: stations.map((station) => createStationStatus(station, format, now)),
    });
  }
  if (parkingSites) {
    builders.vehicle_status = () => ({
      vehicles: parkingSites.flatMap((site) => createVehicles(site, rentalUrl)),
    });
  }
  return builders;
}

/** Returns the GBFS document `name` of `provider`, or null if it publishes none by that name. */
export function createDocument(provider, name, { baseUrl, rentalUrl, now }) {
  const format = FORMATS_BY_VERSION[provider.version];
  const builders = getDataBuilders(provider, { format, rentalUrl, now });
  const feeds = Object.keys(builders).map((feedName) => ({
    name: feedName,
    url: `${baseUrl}/${feedName}.json`,
  }));
  builders.gbfs = () => format.formatFeedList(feeds);
  if (!Object.hasOwn(builders, name)) return null;
  return {
    last_updated: format.formatTime(now),
    ttl: name.endsWith('_status') ? STATUS_TTL_SECONDS : STATIC_TTL_SECONDS,
    ...(provider.version !== '1.0' && { version: provider.version }),
    data: builders[name](),
  };
}
