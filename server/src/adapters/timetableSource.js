export function createTimetableSource(_parts) {
  return null;
}
