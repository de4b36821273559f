// A session ends, and a device drops its cache, after this many days with no contact.
export const IDLE_DAYS = 30;

// The server remembers a write this long. A device asks its user before it sends an older one.
export const RECEIPT_DAYS = 90;
