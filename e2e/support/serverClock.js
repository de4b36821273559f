// Preloaded into the server under test, which itself has no way to change its time.
import { isMainThread } from "node:worker_threads";
import { shiftDate } from "./shiftDate.js";

shiftDate(JSON.parse(process.env.TEST_CLOCK_SHIFT));

if (isMainThread) {
	process.on("message", (shift) => {
		shiftDate(shift);
		process.send("shifted");
	});
	// The server must not outlive a test run that was killed, nor be kept alive by this channel.
	process.on("disconnect", () => process.exit(1));
	process.channel?.unref();
}
