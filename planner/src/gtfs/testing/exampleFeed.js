import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';

/** Trains between four stations, a bus that loops through Market, and a Friday night bus. */
export const EXAMPLE_TABLES = {
  'agency.txt': `agency_id,agency_name,agency_timezone
rail,Rail,Europe/Amsterdam
city,City,Europe/Amsterdam`,
  'routes.txt': `route_id,agency_id,route_short_name,route_type
ic,rail,IC,2
spr,rail,Sprinter,2
loop,city,1,3
night,city,N1,3`,
  'stops.txt': `stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station,platform_code,zone_id,wheelchair_boarding
north,North,52.4,5,1,,,,1
n5,North,52.4,5,0,north,5,IFF:n,
n7,North,52.4002,5,0,north,7,IFF:n,
n9,North,52.4004,5,0,north,9,IFF:n,2
mid,Mariënberg,52.2,5,1,,,,1
m1,Mariënberg,52.2,5,0,mid,1,IFF:m,
m2,Mariënberg,52.2002,5,0,mid,2,IFF:m,
south,South,52,5,1,,,,
s1,South,52,5,0,south,1,IFF:s,
east,East,52.2,5.3,0,,,,1
school,School,51.5,5,0,,,,1
market,Market,51.5,5.05,0,,,,1
market2,Market,51.5002,5.05,0,,,,1
park,Park,51.506,5.05,0,,,,2
harbour,Harbour,51.5,5.1,0,,,,1`,
  'calendar.txt': `service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date
daily,1,1,1,1,1,1,1,20270101,20271231
friday,0,0,0,0,1,0,0,20270101,20271231`,
  'trips.txt': `trip_id,route_id,service_id,wheelchair_accessible,block_id,shape_id
ic1,ic,daily,1,,
ic2,ic,daily,1,,
ic3,ic,daily,,,
spr1,spr,daily,1,,
spr2,spr,daily,1,,
loop1,loop,daily,1,,
night1,night,friday,1,,`,
  'stop_times.txt': `trip_id,stop_sequence,stop_id,arrival_time,departure_time,pickup_type
ic1,1,n5,08:10:00,08:10:00,
ic1,2,m1,08:30:00,08:32:00,
ic1,3,s1,09:00:00,09:00:00,
ic2,1,n7,08:40:00,08:40:00,
ic2,2,m1,09:00:00,09:02:00,
ic2,3,s1,09:30:00,09:30:00,
ic3,1,n9,12:10:00,12:10:00,
ic3,2,s1,13:00:00,13:00:00,
spr1,1,m2,08:28:00,08:28:00,
spr1,2,east,08:43:00,08:43:00,
spr2,1,m2,08:38:00,08:38:00,
spr2,2,east,08:53:00,08:53:00,
loop1,10,school,10:00:00,10:00:00,
loop1,20,market,10:10:00,10:10:00,
loop1,30,park,10:12:00,10:12:00,
loop1,40,market,10:14:00,10:14:00,
loop1,50,harbour,10:24:00,10:24:00,
night1,1,market2,25:30:00,25:30:00,2
night1,2,school,25:40:00,25:40:00,`,
};

/** Returns `tables` with `search` replaced everywhere. Throws if it occurs nowhere. */
export function replaceText(search, replacement, tables = EXAMPLE_TABLES) {
  const entries = Object.entries(tables);
  if (!entries.some(([, text]) => text.includes(search))) throw new Error(`No table has ${search}`);
  return mapTables((text) => text.replaceAll(search, replacement), tables);
}

export function mapTables(transformText, tables = EXAMPLE_TABLES) {
  const entries = Object.entries(tables);
  return Object.fromEntries(entries.map(([file, text]) => [file, transformText(text)]));
}

export async function writeZip(zipPath, tables, { directory = '', compress = true } = {}) {
  const zip = new ZipFile();
  for (const [file, text] of Object.entries(tables)) {
    zip.addBuffer(Buffer.from(text), `${directory}${file}`, { compress });
  }
  zip.end();
  await pipeline(zip.outputStream, createWriteStream(zipPath));
  return zipPath;
}
