// Asks the operator's own model server, in the chat-completions protocol of llama.cpp and Ollama.
import { z } from "zod";
import { MESSAGE_LENGTH } from "../../rules/schemas/chat.js";
import { requiredText } from "../../rules/schemas/fields.js";
import { describeFigure } from "../../rules/scores.js";

// Short enough that the app, which has a limit of its own, still hears why.
const PATIENCE_MS = 13_000;

const INSTRUCTIONS = [
	"You help the manager of a parcel delivery station coach a driver.",
	"Write a kind, specific chat message of at most 90 words, addressed to the driver by first name.",
	"Mention each figure you are given, with one practical tip. Invent no figures and make no threats.",
	"Reply with the message only, as plain text with no subject line or signature.",
].join(" ");

const completionSchema = z.object({
	choices: z
		.array(z.object({ message: z.object({ content: requiredText(MESSAGE_LENGTH, "No text") }) }))
		.min(1),
});

// The address may be the server's root, its /v1, or the endpoint itself.
function endpointOf(address) {
	const url = new URL(address);
	const path = url.pathname.replace(/\/+$/, "");
	url.pathname = path.endsWith("/chat/completions")
		? path
		: `${path.replace(/\/v1$/, "")}/v1/chat/completions`;
	return url;
}

export async function askModel(
	{ url, name, patienceMs = PATIENCE_MS },
	{ firstName, weakMetrics },
) {
	const facts = [`First name: ${firstName}`, "Weak metrics:", ...weakMetrics.map(describeFigure)];
	const response = await fetch(endpointOf(url), {
		method: "POST",
		headers: { "Content-Type": "application/json" },
		body: JSON.stringify({
			model: name,
			messages: [
				{ role: "system", content: INSTRUCTIONS },
				{ role: "user", content: facts.join("\n") },
			],
			max_tokens: 400,
			stream: false,
		}),
		// A redirect would take a driver's figures to an address that the operator did not name.
		redirect: "error",
		signal: AbortSignal.timeout(patienceMs),
	});
	if (!response.ok) {
		const reason = (await response.text()).slice(0, 300);
		throw new Error(`The model server answered ${response.status}: ${reason}`);
	}
	return completionSchema.parse(await response.json()).choices[0].message.content;
}
