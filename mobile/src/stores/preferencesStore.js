import { activateLanguage } from '../i18n/i18n';
import { createPersistedStore } from './createPersistedStore';

/** `language` is null until the traveller picks one; the app then follows the device. */
export const usePreferencesStore = createPersistedStore('preferences', {
  language: null,
  hasOnboarded: false,
});

export async function chooseLanguage(language) {
  usePreferencesStore.setState({ language });
  await activateLanguage(language);
}

export function completeOnboarding() {
  usePreferencesStore.setState({ hasOnboarded: true });
}
