import { findChromium } from "./lib/programs.js";
import { runNode } from "./lib/run.js";

// Playwright does nothing when its copy is already there.
if (!findChromium()) runNode(["node_modules/playwright/cli.js", "install", "chromium"]);
