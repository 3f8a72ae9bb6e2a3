import { createIntegerKey } from './columns.js';
import { NONE } from './constants.js';
import { getStationIndex } from './feedAccess.js';
import { matchShape, measureStops } from './matchShape.js';

const CALL_COLUMN_TYPES = {
  stopListIndices: Uint32Array,
  stopIndices: Uint32Array,
  pickupTypes: Uint8Array,
  dropOffTypes: Uint8Array,
  sequences: Uint32Array,
  headsignIndices: Int32Array,
  meters: Uint32Array,
  shapePointIndices: Uint32Array,
};

/** Stores each distinct combination of route, shape and calls once, for all its trips. */
export class StopListBuilder {
  #indicesByKey = new Map();
  #routeIndices = [];
  #callStarts = [0];
  #calls = Object.fromEntries(Object.keys(CALL_COLUMN_TYPES).map((name) => [name, []]));

  constructor({ routes, stops, shapes, report }) {
    this.routes = routes;
    this.stops = stops;
    this.shapes = shapes;
    this.report = report;
  }

  getIndex(template, stopTimes) {
    const values = [template.routeIndex, template.shapeIndex];
    for (const { stopIndex, sequence, pickupType, dropOffType, headsignIndex } of stopTimes) {
      values.push(stopIndex, sequence, pickupType, dropOffType, headsignIndex);
    }
    const key = createIntegerKey(values);
    if (!this.#indicesByKey.has(key)) this.#indicesByKey.set(key, this.#add(template, stopTimes));
    return this.#indicesByKey.get(key);
  }

  getMeters(stopListIndex) {
    const callStarts = this.#callStarts;
    return this.#calls.meters.slice(callStarts[stopListIndex], callStarts[stopListIndex + 1]);
  }

  createColumns() {
    const stopLists = {
      count: this.#routeIndices.length,
      routeIndices: new Uint32Array(this.#routeIndices),
      callStarts: new Uint32Array(this.#callStarts),
    };
    const callColumns = Object.entries(CALL_COLUMN_TYPES).map(([name, ArrayType]) => [
      name,
      new ArrayType(this.#calls[name]),
    ]);
    return { stopLists, calls: Object.fromEntries(callColumns) };
  }

  #matchShape({ shapeIndex, line }, points) {
    if (shapeIndex === NONE) return null;
    const matches = matchShape(this.shapes, shapeIndex, points);
    if (!matches) this.report.countRepair('trips.txt', line, 'shape misses the stops, ignored');
    return matches;
  }

  /** Trains are measured between stations, so that changing platforms cannot shorten a fare. */
  #getFarePoint(routeIndex, stopIndex) {
    const { stops, routes } = this;
    const isTrain = routes[routeIndex].mode === 'train';
    const index = isTrain ? getStationIndex({ stops }, stopIndex) : stopIndex;
    return { lat: stops.lats[index], lon: stops.lons[index] };
  }

  #add(template, stopTimes) {
    const points = stopTimes.map(({ stopIndex }) =>
      this.#getFarePoint(template.routeIndex, stopIndex),
    );
    const matches = this.#matchShape(template, points);
    const meters = measureStops(points, matches);
    const stopListIndex = this.#routeIndices.push(template.routeIndex) - 1;
    const calls = this.#calls;
    stopTimes.forEach((stopTime, position) => {
      calls.stopListIndices.push(stopListIndex);
      calls.stopIndices.push(stopTime.stopIndex);
      calls.pickupTypes.push(stopTime.pickupType);
      calls.dropOffTypes.push(stopTime.dropOffType);
      calls.sequences.push(stopTime.sequence);
      calls.headsignIndices.push(stopTime.headsignIndex);
      calls.meters.push(meters[position]);
      calls.shapePointIndices.push(matches ? matches[position].pointIndex : 0);
    });
    this.#callStarts.push(calls.stopIndices.length);
    return stopListIndex;
  }
}
