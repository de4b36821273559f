// Read before the Intl polyfill loads, since the polyfill takes every device to be in UTC.
export const deviceTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
