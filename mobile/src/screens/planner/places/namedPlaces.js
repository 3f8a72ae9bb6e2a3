export const NAMED_PLACE_ICONS = { home: 'home-outline', work: 'briefcase-outline' };
export const NAMED_PLACES = Object.keys(NAMED_PLACE_ICONS);
