import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';

export const browser = {
  createReturnUrl: (path) => Linking.createURL(path),
  openAuthSession: (url, returnUrl) =>
    // showInRecents keeps the Android tab alive while the payer approves in a banking app.
    WebBrowser.openAuthSessionAsync(url, returnUrl, { showInRecents: true }),
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
