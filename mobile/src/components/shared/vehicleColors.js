// The same in both themes, because they lie on a vehicle's body.
export const HEADLIGHT_COLOR = '#FDBA74';
export const WINDOW_COLOR = '#DBEAFE';
