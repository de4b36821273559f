import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { newEmail, refused } from "../testing/accessChecks.js";
import { callerOf, PASSWORD } from "../testing/stationBuilder.js";
import { useTestServer } from "../testing/testServer.js";
import { issueSetupCode } from "./setupService.js";

const FORWARDED = { "X-Forwarded-For": "192.0.2.7" };

function serverWith(variables) {
	const api = useTestServer({ OPEN_SIGNUP: "false", ...variables });
	const details = { name: "Station", timeZone: "UTC", fullName: "Owner", password: PASSWORD };
	return {
		issue: () => issueSetupCode(api.server.database),
		found: (setupCode, headers) =>
			callerOf(api.server.url).post(
				"/organisations",
				{ ...details, email: newEmail(), setupCode },
				headers,
			),
		entrance: async (headers) =>
			(await callerOf(api.server.url).get("/auth/entrance", undefined, headers)).body.item,
	};
}

describe("a new server on loopback", () => {
	const { found, entrance, issue } = serverWith();

	it("asks a forwarded request for the set-up code, and allows one organisation", async () => {
		assert.equal((await entrance()).needsSetupCode, false);
		assert.equal((await entrance(FORWARDED)).needsSetupCode, true);
		await refused(found(undefined, FORWARDED), 403, "setupCode");

		const answers = await Promise.all([found(), found(), found()]);
		assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 403, 403]);
		assert.equal((await entrance()).canCreate, false);
		assert.equal(await issue(), null);
	});
});

describe("a new server with a public address", () => {
	const { found, entrance, issue } = serverWith({
		PUBLIC_URL: "https://ops.example.com",
		OPEN_SIGNUP: "true",
	});

	it("takes the code of any of its processes, for the first organisation only", async () => {
		const [first] = [await issue(), await issue()];
		assert.deepEqual(await entrance(), {
			hasOrganisation: false,
			canCreate: true,
			needsSetupCode: true,
			publicUrl: "https://ops.example.com",
		});
		for (const code of [undefined, "", "AAAA-AAAA-AAAA"])
			await refused(found(code), 403, "setupCode");
		assert.equal((await found(first.toLowerCase())).status, 201);
		assert.equal((await found()).status, 201);
	});
});
