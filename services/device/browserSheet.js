import * as WebBrowser from 'expo-web-browser';

/**
 * Opens `url` above the app. With `returnUrl`, resolves once the page
 * redirects there or the user closes the sheet.
 */
export async function openBrowserSheet(url, returnUrl) {
  if (!returnUrl) {
    await WebBrowser.openBrowserAsync(url);
    return;
  }
  // An ephemeral session shares no cookies, so iOS shows no sign-in prompt.
  await WebBrowser.openAuthSessionAsync(url, returnUrl, {
    preferEphemeralSession: true,
  });
}
