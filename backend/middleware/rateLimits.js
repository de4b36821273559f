import { RateLimiterMemory } from "rate-limiter-flexible";
import { Refusal } from "../utils/errors.js";

// Per user and minute, far above real use.
const PER_MINUTE = { writes: 12_000, uploads: 600, events: 12_000 };

export function createRateLimits() {
	const limiters = Object.fromEntries(
		Object.entries(PER_MINUTE).map(([name, points]) => [
			name,
			new RateLimiterMemory({ points, duration: 60 }),
		]),
	);
	return {
		spend: (name, userId) =>
			limiters[name].consume(userId).catch(() => {
				const limit = `${PER_MINUTE[name].toLocaleString("en-US")} ${name} a minute`;
				throw new Refusal(429, "tooOften", `That is over the limit of ${limit}. Wait a moment.`);
			}),
	};
}
