import { runExpo } from "./lib/run.js";

runExpo(process.argv.slice(2));
