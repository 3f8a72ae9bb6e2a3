import { addMinutes } from 'date-fns/addMinutes';
import { AMSTERDAM, UTRECHT } from '../memoryServer/fixedData.js';

/** Returns the first journey from Amsterdam to Utrecht that leaves at least `minutesAhead` from now. */
export async function findJourney(server, minutesAhead) {
  const time = addMinutes(server.clock.now(), minutesAhead);
  const { body } = await server.api
    .post('/api/journeys/search')
    .send({
      from: AMSTERDAM,
      to: UTRECHT,
      time,
      timeMode: 'depart',
      preference: 'fastest',
      wheelchair: false,
    })
    .expect(200);
  return body.journeys.sort((first, second) => first.departAt.localeCompare(second.departAt))[0];
}
