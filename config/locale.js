/** The app's text is British English, and its figures and dates follow it. */
export const LOCALE = 'en-GB';
