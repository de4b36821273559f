// One collator for every comparison: on a phone, localeCompare makes a new one each time.
export const compareNames = new Intl.Collator("en").compare;
