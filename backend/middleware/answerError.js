import { Refusal } from "../utils/errors.js";

// What the caller is told of any error: { status, code, message, fields? }.
export function describeError(error, log) {
	if (error instanceof Refusal) {
		const { status, code, message, fields } = error;
		return { status, code, message, fields };
	}
	// Express's own refusals, such as a path with broken percent-encoding.
	if (error.status >= 400 && error.status < 500) {
		return { status: error.status, code: "invalid", message: "The request is malformed." };
	}
	log.error({ err: error }, "A request failed");
	return { status: 500, code: "fault", message: "The server had a fault. Nothing was changed." };
}

export const answerError = (log) => (error, _request, response, next) => {
	if (response.headersSent) return next(error);
	const { status, ...described } = describeError(error, log);
	return response.status(status).json({ error: described });
};
