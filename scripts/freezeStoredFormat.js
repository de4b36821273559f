// Run once for each release, and commit the folder that it makes.
import path from "node:path";
import { VERSION } from "../backend/config/version.js";
import { freezeStoredFormat } from "../backend/testing/storedFormats/freeze.js";
import { ROOT } from "./lib/run.js";

const folder = path.join(ROOT, "backend/testing/storedFormats/releases", VERSION);
await freezeStoredFormat(folder);
console.log(`Wrote ${path.relative(ROOT, folder)}`);
