import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, it } from "node:test";
import { issueSetupCode } from "../services/setupService.js";
import {
	invite,
	issueReset,
	logIn,
	newEmail,
	redeem,
	refused,
	reset,
} from "../testing/accessChecks.js";
import { PASSWORD } from "../testing/stationBuilder.js";
import { setClock, useTestServer } from "../testing/testServer.js";
import { createRateLimits } from "./rateLimits.js";

const many = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));
const countOf = (answers, status) => answers.filter((answer) => answer.status === status).length;
const from = (address) => ({ "X-Forwarded-For": address });

describe("guessing, behind a declared proxy", () => {
	const api = useTestServer({ TLS_PROXY: "true", PUBLIC_URL: "https://ops.example.com" });
	// A public server's first organisation needs its set-up code.
	const newStation = async () =>
		api.station({ setupCode: (await issueSetupCode(api.server.database)) ?? undefined });

	it("stops one account at one address, and no one else, for a quarter of an hour", async () => {
		const station = await newStation();
		const [driver, colleague] = [await station.addPerson(), await station.addPerson()];
		const wifi = from("192.0.2.1");
		// Only the proxy's own entry, the last, is believed.
		const guesses = await many(25, (index) =>
			logIn(station, driver, "wrong", from(`198.51.100.${index}, 192.0.2.1`)),
		);
		assert.deepEqual([countOf(guesses, 403), countOf(guesses, 429)], [15, 10]);
		await refused(logIn(station, driver, PASSWORD, wifi), 429, "tooOften");
		assert.equal((await logIn(station, colleague, PASSWORD, wifi)).status, 200);
		assert.equal((await logIn(station, driver, PASSWORD, from("192.0.2.2"))).status, 200);
		setClock("2027-01-14T23:15:01Z");
		assert.equal((await logIn(station, driver, PASSWORD, wifi)).status, 200);
	});

	it("slows codes too, yet lets a reset code in after too many wrong passwords", async () => {
		const station = await newStation();
		const issued = await invite(station.owner);
		const guesses = await many(16, () => redeem(station, { ...issued, code: "AAAA-AAAA-AAAA" }));
		assert.equal(countOf(guesses, 429), 1);
		await many(16, () => logIn(station, station.owner, "wrong"));
		assert.equal(
			(await reset(station, await issueReset(station.owner, station.owner))).status,
			200,
		);
	});

	it("lets 150 drivers in from one address, some of them mistyping", async () => {
		const station = await newStation();
		await many(150, () => station.addEmployee(undefined, { email: newEmail() }));
		const { invites } = await station.owner.must("post", "/invites/bulk");
		const answers = await many(150, async (index) => {
			const driver = invites[index];
			await redeem(station, driver);
			if (index % 15 === 0) await many(3, () => logIn(station, driver, "mistyped"));
			return logIn(station, driver);
		});
		assert.equal(countOf(answers, 200), 150);
	});
});

describe("limits", () => {
	const api = useTestServer();
	const wrong = () => Promise.reject(Object.assign(new Error("wrong"), { status: 403 }));
	const outcome = (promise) =>
		promise.then(
			() => ({ status: 200 }),
			({ status }) => ({ status }),
		);
	const attempt = (account, address, work) =>
		outcome(api.server.limits.guard({ account, address }, work));

	it("ignore a forwarded address when no proxy is declared", async () => {
		const station = await api.station();
		const guesses = await many(16, (index) =>
			logIn(station, station.owner, "wrong", from(`192.0.2.${index}`)),
		);
		assert.equal(countOf(guesses, 429), 1);
	});

	it("leave two tries to each address when an account is guessed at from many", async () => {
		await many(61, (index) => attempt("ana", `far ${index}`, wrong));
		assert.equal(countOf(await many(5, () => attempt("ana", "next", wrong)), 403), 2);
		assert.equal((await attempt("ana", "home", async () => {})).status, 200);
	});

	it("leave two tries to each account when an address guesses at many", async () => {
		await many(501, (index) => attempt(`name ${index}`, "wifi", wrong));
		assert.equal(countOf(await many(5, () => attempt("next", "wifi", wrong)), 403), 2);
		assert.equal((await attempt("ben", "wifi", async () => {})).status, 200);
	});

	it("never count tries that succeed", async () => {
		for (let tries = 0; tries < 40; tries += 1) {
			assert.equal((await attempt("cal", "home", async () => {})).status, 200);
		}
	});

	it("refuse one user past the limit, in every process that shares the database", async () => {
		const { database, limits } = api.server;
		const processes = [limits, database.isEmbedded ? limits : createRateLimits(database)];
		const userId = randomUUID();
		const answers = [];
		for (let index = 0; index < 2600; index += 1) {
			answers.push(await outcome(processes[index % 2].spend("uploads", userId)));
		}
		assert.equal(countOf(answers.slice(0, 2400), 200), 2400);
		assert.equal(countOf(answers.slice(2520), 429), 80);
		await limits.spend("uploads", randomUUID());
		setClock("2027-01-14T23:01:01Z");
		await limits.spend("uploads", userId);
	});
});
