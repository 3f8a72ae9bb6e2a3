import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getUnixTime } from 'date-fns/getUnixTime';
import express from 'express';
import { writeSampleFeed } from '@perron/dev/sample/sampleFeed';
import { createGbfsStandIn } from '@perron/dev/stand-ins/gbfs/gbfsStandIn';
import { FeedMessage } from '@perron/planner/realtime/feedMessage';
import { getDutchDate } from '@perron/rules/dutchTime';
import { systemClock } from '@perron/server/adapters/systemClock';
import { closeHttpServer, startHttpServer } from '@perron/server/lifecycle';

function sendEmptyRealtimeMessage(_req, res) {
  const header = { gtfsRealtimeVersion: '2.0', timestamp: getUnixTime(new Date()) };
  res.send(Buffer.from(FeedMessage.encode({ header, entity: [] }).finish()));
}

/** Serves the sample timetable, a GTFS-Realtime feed and the sample GBFS feeds on loopback. */
export async function startFeedServer() {
  const directory = await mkdtemp(path.join(tmpdir(), 'perron-feeds-'));
  await writeSampleFeed(path.join(directory, 'gtfs.zip'), getDutchDate(new Date()));

  const app = express();
  const httpServer = await startHttpServer(app, { host: '127.0.0.1', port: 0 });
  const url = `http://127.0.0.1:${httpServer.address().port}`;
  const gbfs = createGbfsStandIn({ url, publicUrl: url, clock: systemClock });
  app.use(express.static(directory), gbfs.router).get('/realtime.pb', sendEmptyRealtimeMessage);

  return {
    environment: {
      TIMETABLE_SOURCE: `${url}/gtfs.zip`,
      REALTIME_URLS: `${url}/realtime.pb`,
      GBFS_PROVIDERS: JSON.stringify(gbfs.settings),
    },
    async close() {
      await closeHttpServer(httpServer);
      await rm(directory, { recursive: true });
    },
  };
}
