import pino from "pino";

// An error's message and fields may quote SQL, values or a user's text, so only its kind and
// its place in the code are logged.
function describeFault(error) {
	const { name, code, syscall, table, constraint, stack = "", message = "", cause } = error ?? {};
	const frames = stack.replace(message, "").match(/(?<=^ +at ).+/gm);
	const described = { type: name, code, syscall, table, constraint, stack: frames };
	return cause ? { ...described, cause: describeFault(cause) } : described;
}

// A full disk must not stop the server by way of its own log.
const standardOutput = () =>
	pino.destination({ sync: true, maxLength: 1_000_000 }).on("error", () => {});

export const createLog = ({ logLevel }, destination = standardOutput()) =>
	pino(
		{
			level: logLevel,
			timestamp: pino.stdTimeFunctions.isoTime,
			formatters: { level: (level) => ({ level }) },
			serializers: { err: describeFault },
		},
		destination,
	);
