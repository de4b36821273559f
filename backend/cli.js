#!/usr/bin/env node
import { readSettings } from "./config/settings.js";
import { openServer } from "./server.js";

const server = await openServer(readSettings(process.env));
console.log(`Station Ops is ready at ${server.url}/app/`);
for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, server.close);
