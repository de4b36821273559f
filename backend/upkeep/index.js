// What keeps records right without anyone asking. A *Upkeep.js file exports any of:
//   afterWrite(station)  inside each write that changed something, to refresh computed records
//   newDay(station)      inside the first write of each station date
//   timers               [{ everyMs, run(server) }]; each also runs at start, and must be safe to
//                        run in several processes at once
import { loadFolder } from "../utils/loadFolder.js";

const files = await loadFolder(new URL("./", import.meta.url), /Upkeep\.js$/);
const exported = (name) => files.flatMap(({ exports }) => exports[name] ?? []);
const [AFTER_WRITE, NEW_DAY, TIMERS] = ["afterWrite", "newDay", "timers"].map(exported);

export async function afterWrite(station) {
	for (const refresh of AFTER_WRITE) await refresh(station);
}

export async function settleDay(station) {
	const { db, organisation, today } = station;
	if (organisation.settledOn === today) return;
	for (const refresh of NEW_DAY) await refresh(station);
	await db.organisations.update(organisation, { settledOn: today });
}

// Timers count elapsed time and then look at the clock, so a clock that jumps cannot skip one.
export function startTimers(server) {
	const running = new Map();
	function runOnce(timer) {
		if (!running.has(timer)) {
			const done = timer.run(server).catch((err) => server.log.error({ err }, "A timer failed"));
			running.set(
				timer,
				done.finally(() => running.delete(timer)),
			);
		}
		return running.get(timer);
	}
	const finishRunning = () => Promise.all(running.values());
	const intervals = TIMERS.map((timer) => setInterval(runOnce, timer.everyMs, timer).unref());

	return {
		async runAll() {
			await finishRunning();
			for (const timer of TIMERS) await runOnce(timer);
		},
		stop() {
			intervals.forEach(clearInterval);
			return finishRunning();
		},
	};
}
