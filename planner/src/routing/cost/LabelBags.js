import { COST_EPSILON, LOCAL_GROUP } from '../../fares/rates.js';

// A bag is a flat array of numbers, FIELD_COUNT for each label. Dominance checks take most of the
// search's time, and reading adjacent numbers is several times as fast as following objects.
const TIME = 0;
const DEPARTURE = 1;
const RIDE_COUNT = 2;
const COST = 3;
const EXIT_COST = 4;
const GROUP = 5;
const LAST_ARRIVAL = 6;
const LABEL_ID = 7;
const FIELD_COUNT = 8;

/** Pareto sets of labels, by an integer key. */
export class LabelBags {
  bags = new Map();
  isReplacedById = [];

  constructor(model, hasLocalWindow) {
    this.maxSavings = model.maxSavings;
    this.hasLocalWindow = hasLocalWindow;
  }

  /** Compares the costs of two labels in `bag`, allowing for the base fares still to come. */
  isAsCheap(bag, first, second) {
    const group = bag[second + GROUP];
    const expiresEarlier =
      this.hasLocalWindow &&
      group === LOCAL_GROUP &&
      bag[first + LAST_ARRIVAL] < bag[second + LAST_ARRIVAL];
    const maxExtraCost =
      group === bag[first + GROUP] && !expiresEarlier
        ? Math.max(0, bag[first + EXIT_COST] - bag[second + EXIT_COST])
        : bag[first + EXIT_COST] + this.maxSavings[group];
    return bag[first + COST] + maxExtraCost <= bag[second + COST] + COST_EPSILON;
  }

  dominates(bag, first, second) {
    return (
      bag[first + TIME] <= bag[second + TIME] &&
      bag[first + DEPARTURE] >= bag[second + DEPARTURE] &&
      bag[first + RIDE_COUNT] <= bag[second + RIDE_COUNT] &&
      this.isAsCheap(bag, first, second)
    );
  }

  /** Returns the bag for `key`, with `label` in its first entry, which is kept for the newcomer. */
  stageLabel(key, label, time) {
    let bag = this.bags.get(key);
    if (!bag) {
      bag = [NaN, NaN, NaN, NaN, NaN, NaN, NaN, NaN];
      this.bags.set(key, bag);
    }
    bag[TIME] = time;
    bag[DEPARTURE] = label.departure;
    bag[RIDE_COUNT] = label.rideCount;
    bag[COST] = label.cost;
    bag[EXIT_COST] = label.rate.exitCost;
    bag[GROUP] = label.rate.group;
    bag[LAST_ARRIVAL] = label.arrival;
    bag[LABEL_ID] = this.isReplacedById.length;
    return bag;
  }

  /** Adds `label` as it stands at `time`. Returns its id, or -1 when another label dominates it. */
  addLabel(key, label, time) {
    const bag = this.stageLabel(key, label, time);
    for (let entry = bag.length - FIELD_COUNT; entry > 0; entry -= FIELD_COUNT) {
      if (this.dominates(bag, entry, 0)) return -1;
    }
    for (let entry = bag.length - FIELD_COUNT; entry > 0; entry -= FIELD_COUNT) {
      if (this.dominates(bag, 0, entry)) this.removeEntry(bag, entry);
    }
    for (let field = 0; field < FIELD_COUNT; field++) bag.push(bag[field]);
    return this.isReplacedById.push(false) - 1;
  }

  removeEntry(bag, entry) {
    this.isReplacedById[bag[entry + LABEL_ID]] = true;
    const lastEntry = bag.length - FIELD_COUNT;
    for (let field = 0; field < FIELD_COUNT; field++) bag[entry + field] = bag[lastEntry + field];
    while (bag.length > lastEntry) bag.pop();
  }
}
