export const SCRIPT_FONTS = {};
