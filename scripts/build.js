import { buildWebAppIfStale } from "./web/build.js";

await buildWebAppIfStale();
