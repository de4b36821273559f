import assert from "node:assert/strict";
import { after, beforeEach, describe, it } from "node:test";
import { completion, openMockModel } from "../testing/mockModel.js";
import { useTestServer } from "../testing/testServer.js";
import { askModel } from "./draftModel.js";

const FACTS = { firstName: "Ana", weakMetrics: [{ metric: "seatbeltRate", value: 91.5 }] };
const model = await openMockModel();

describe("drafting with a model", () => {
	const api = useTestServer({
		DRAFT_MODEL_URL: model.url,
		DRAFT_MODEL_NAME: "coach",
		LOG_LEVEL: "silent",
	});
	beforeEach(() => Object.assign(model, { requests: [], answer: completion(" Hi Ana. \n") }));
	after(model.close);

	it("passes on the first name and the weak metrics, and nothing else", async () => {
		const { owner } = await api.station();
		const weakMetrics = [{ ...FACTS.weakMetrics[0], note: "private" }];
		const draft = await owner.must("post", "/outreach/draft", {
			...FACTS,
			weakMetrics,
			lastName: "private",
		});
		assert.deepEqual(draft, { text: "Hi Ana.", source: "model" });
		const [{ body, headers }] = model.requests;
		assert.deepEqual([body.model, body.stream, headers.authorization], ["coach", false, undefined]);
		assert.deepEqual(body.messages.slice(1), [
			{ role: "user", content: "First name: Ana\nWeak metrics:\nSeatbelt rate: 91.5%" },
		]);
		assert.doesNotMatch(JSON.stringify(body), /private/);
	});

	it("takes a root, a /v1 or a full address", async () => {
		for (const path of ["", "/", "/v1", "/v1/", "/v1/chat/completions", "/llm"]) {
			await askModel({ url: model.url + path }, FACTS);
		}
		assert.deepEqual(
			model.requests.map(({ path }) => path),
			[...Array(5).fill("/v1/chat/completions"), "/llm/v1/chat/completions"],
		);
	});

	const failures = {
		"a model that is loading": (response) =>
			response.writeHead(503).end('{"error":{"code":503,"message":"Loading model"}}'),
		"a redirect": (response) => response.writeHead(307, { Location: "/elsewhere" }).end(),
		"a page that is not JSON": (response) => response.end("<html>"),
		"no choices": (response) => response.end('{"choices":[]}'),
		"an empty reply": completion("  "),
		"a reply too long to send": completion("a".repeat(4001)),
		"a dropped connection": (response) => response.destroy(),
	};
	for (const [what, answer] of Object.entries(failures)) {
		it(`answers 503 after one try on ${what}`, async () => {
			const { owner } = await api.station();
			model.answer = answer;
			const { status, body } = await owner.post("/outreach/draft", FACTS);
			assert.deepEqual([status, body.error.code], [503, "draftUnavailable"]);
			assert.equal(model.requests.length, 1);
		});
	}

	it("gives up on a reply that starts and never ends", async () => {
		model.answer = (response) => response.write("{");
		await assert.rejects(askModel({ url: model.url, patienceMs: 100 }, FACTS), {
			name: "TimeoutError",
		});
	});
});
