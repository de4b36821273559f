import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";

export const completion = (content) => (response) =>
	response.setHeader("Content-Type", "application/json").end(
		JSON.stringify({
			object: "chat.completion",
			choices: [{ index: 0, message: { role: "assistant", content }, finish_reason: "stop" }],
		}),
	);

// A stand-in for a chat-completions server on loopback. `answer(response)` gives each reply.
export async function openMockModel() {
	const model = { requests: [], answer: null };
	const listener = createServer(async (request, response) => {
		const { url: path, headers } = request;
		model.requests.push({ path, headers, body: await json(request) });
		model.answer(response);
	});
	await once(listener.listen(0, "127.0.0.1"), "listening");
	return Object.assign(model, {
		url: `http://127.0.0.1:${listener.address().port}`,
		close() {
			listener.close();
			listener.closeAllConnections();
		},
	});
}
