import { closeHttpServer, startHttpServer } from '@perron/server/lifecycle';

export const START_TIME = '2027-03-09T07:00:00+01:00';

/** Returns the earliest journey for `query`, which defaults to a departure at START_TIME. */
export async function findEarliestJourney(api, query) {
  const { body } = await api
    .post('/api/journeys/search')
    .send({ time: START_TIME, ...query })
    .expect(200);
  return body.journeys.sort((first, second) => first.arriveAt.localeCompare(second.arriveAt))[0];
}

export async function fetchJourney(api, { id }) {
  return (await api.get(`/api/journeys/${id}`).expect(200)).body.journey;
}

/** Serves one replaceable document on loopback, with an ETag as a feed publisher would. */
export async function startPublisher() {
  let document = { body: '', status: 404, revision: 0 };
  const statuses = [];
  function handleRequest(req, res) {
    const etag = `"${document.revision}"`;
    statuses.push(req.headers['if-none-match'] === etag ? 304 : document.status);
    res.writeHead(statuses.at(-1), { ETag: etag }).end(document.body);
  }
  const httpServer = await startHttpServer(handleRequest, { host: '127.0.0.1', port: 0 });
  return {
    url: `http://127.0.0.1:${httpServer.address().port}/`,
    /** The statuses sent since the last `publish`. */
    statuses,
    publish(body, status = 200) {
      document = { body, status, revision: document.revision + 1 };
      statuses.length = 0;
    },
    close: () => closeHttpServer(httpServer),
  };
}
