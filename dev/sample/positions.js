/** Device positions that the preview offers. Plain data, so that Metro can bundle it. */
export const SAMPLE_POSITIONS = {
  // On the Damrak, just south of Amsterdam Centraal.
  amsterdam: { label: 'Amsterdam', lat: 52.3771, lon: 4.898 },
  // On the station square, within swipe-in range of Arriva's buses and trains.
  maastricht: { label: 'Maastricht', lat: 50.8505, lon: 5.704 },
};
