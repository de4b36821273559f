import { RateLimiterMemory, RateLimiterPostgres } from "rate-limiter-flexible";
import { Refusal } from "../utils/errors.js";
import { hashOf } from "../utils/secrets.js";

// Per user and minute, far above real use.
const PER_MINUTE = { writes: 12_000, uploads: 2400, events: 12_000 };
// A process tells the others of a user's spending this many times on the way to a limit.
const REPORTS_PER_LIMIT = 60;

// Failed tries in a quarter of an hour. Only `ceiling` ever refuses a first try: an address or an
// account that is under attack just leaves fewer tries to each pairing of the two.
const GUESS_SECONDS = 15 * 60;
const GUESSES = { pair: 15, pairUnderAttack: 2, account: 60, address: 500, ceiling: 5000 };

const tooOften = (message) => new Refusal(429, "tooOften", message);

// penalty() counts and never refuses, so `points` plays no part.
const memoryCounter = (keyPrefix, duration) =>
	new RateLimiterMemory({ keyPrefix, duration, points: 1 });

const sharedCounter = ({ isEmbedded, sequelize }, keyPrefix, duration) =>
	isEmbedded
		? memoryCounter(keyPrefix, duration)
		: new RateLimiterPostgres({
				keyPrefix,
				duration,
				points: 1,
				storeClient: sequelize,
				storeType: "sequelize",
				tableName: "rateCounts",
				tableCreated: true,
				clearExpiredByTimeout: false,
			});

function userLimit(database, name, limit) {
	const here = memoryCounter(name, 60);
	const everywhere = database.isEmbedded ? null : sharedCounter(database, name, 60);
	const step = limit / REPORTS_PER_LIMIT;

	return async (userId) => {
		const { consumedPoints } = await here.penalty(userId);
		if (consumedPoints > limit) {
			const stated = `${limit.toLocaleString("en-US")} ${name} a minute`;
			throw tooOften(`That is over the limit of ${stated}. Wait a moment.`);
		}
		if (!everywhere || consumedPoints % step !== 0) return;
		const total = await everywhere.penalty(userId, step);
		if (total.consumedPoints >= limit)
			await here.set(userId, limit, total.msBeforeNext / 1000 || 1);
	};
}

function guessGuard(database) {
	const counter = sharedCounter(database, "guess", GUESS_SECONDS);

	// A try is counted before it runs and forgiven after, so guesses sent at once all count.
	return async function guard({ account, address }, attempt) {
		const keys = [`${account}\n${address}`, `account ${account}`, `address ${address}`].map(hashOf);
		const [pairKey, ...wideKeys] = keys;
		const refuse = ({ msBeforeNext }) => {
			const minutes = Math.max(1, Math.ceil(msBeforeNext / 60_000));
			return tooOften(`Too many wrong tries. Try again in ${minutes} min.`);
		};

		const pair = await counter.penalty(pairKey);
		if (pair.consumedPoints > GUESSES.pair) throw refuse(pair);
		const [ofAccount, ofAddress] = await Promise.all(wideKeys.map((key) => counter.penalty(key)));
		if (ofAddress.consumedPoints > GUESSES.ceiling) throw refuse(ofAddress);
		const isUnderAttack =
			ofAccount.consumedPoints > GUESSES.account || ofAddress.consumedPoints > GUESSES.address;
		if (isUnderAttack && pair.consumedPoints > GUESSES.pairUnderAttack) throw refuse(pair);

		const forgive = () => Promise.all(keys.map((key) => counter.reward(key)));
		const result = await attempt().catch(async (error) => {
			// A password that is too common, say, is no guess.
			if (error.fields?.password) await forgive();
			throw error;
		});
		await forgive();
		return result;
	};
}

export function createRateLimits(database) {
	const limits = Object.fromEntries(
		Object.entries(PER_MINUTE).map(([name, limit]) => [name, userLimit(database, name, limit)]),
	);
	return { spend: (name, userId) => limits[name](userId), guard: guessGuard(database) };
}
