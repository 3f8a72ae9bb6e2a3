/** Drops the town from "Amsterdam, Dam", for a traveller who is already in that town. */
export function getLocalStopName({ label }) {
  return label.replace(/^[^,]+, /, '');
}
