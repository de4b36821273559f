// Hermes cannot work out the offsets of named time zones. Each polyfill needs those above it.
import "@formatjs/intl-getcanonicallocales/polyfill.js";
import "@formatjs/intl-locale/polyfill.js";
import "@formatjs/intl-pluralrules/polyfill.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
import "@formatjs/intl-numberformat/polyfill.js";
import "@formatjs/intl-numberformat/locale-data/en.js";
import { deviceTimeZone } from "./deviceTimeZone.js";
import "@formatjs/intl-datetimeformat/polyfill-force.js";
import "@formatjs/intl-datetimeformat/locale-data/en.js";
import "@formatjs/intl-datetimeformat/add-all-tz.js";

try {
	Intl.DateTimeFormat.__setDefaultTimeZone(deviceTimeZone);
} catch {
	// A zone newer than the polyfill's data leaves UTC as the default. Station times name their zone.
}
