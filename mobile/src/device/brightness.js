import * as Brightness from 'expo-brightness';

// The last level read while Android followed the system setting; always null on iOS.
let systemLevel = null;

export const brightness = {
  async getLevel() {
    const level = await Brightness.getBrightnessAsync();
    if (await Brightness.isUsingSystemBrightnessAsync()) systemLevel = level;
    return level;
  },

  setLevel(level) {
    // On Android any explicit level disables adaptive brightness until the override is removed.
    return level === systemLevel
      ? Brightness.restoreSystemBrightnessAsync()
      : Brightness.setBrightnessAsync(level);
  },
};
