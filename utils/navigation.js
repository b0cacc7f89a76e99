import { router } from 'expo-router';

/** Replaces the whole navigation history with `href`. */
export function resetToRoute(href) {
  if (router.canDismiss()) {
    router.dismissAll();
  }
  router.replace(href);
}

/**
 * Closes sign-in or Profile Setup. The user returns to the interrupted screen,
 * or goes to Home when `origin` is 'onboarding' or there is no such screen.
 */
export function leaveSignInFlow(origin) {
  if (origin !== 'onboarding' && router.canGoBack()) {
    router.back();
  } else {
    resetToRoute('/home');
  }
}

/** Shows the shelf, from a tab or from any screen above the tabs. */
export function openShelf() {
  if (router.canDismiss()) {
    router.dismissAll();
  }
  router.navigate('/my-hair?segment=shelf');
}
