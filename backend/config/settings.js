import { resolve } from "node:path";
import { z } from "zod";

const environment = z.object({
	PORT: z.coerce.number().int().min(0).max(65535).default(4700),
	HOST: z.string().default("127.0.0.1"),
	DATA_DIR: z.string().default("./data"),
	DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
	PUBLIC_URL: z.url({ protocol: /^https$/ }).optional(),
	OPEN_SIGNUP: z.stringbool().default(false),
	DRAFT_MODEL_URL: z.url({ protocol: /^https?$/ }).optional(),
	LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
});

export function readSettings(variables) {
	const given = Object.entries(variables).filter(([, value]) => value !== "");
	const { data, error } = environment.safeParse(Object.fromEntries(given));
	if (error) throw new Error(`${error.issues[0].path[0]}: ${error.issues[0].message}`);
	return {
		port: data.PORT,
		host: data.HOST,
		dataDir: resolve(data.DATA_DIR),
		databaseUrl: data.DATABASE_URL,
		publicUrl: data.PUBLIC_URL,
		openSignup: data.OPEN_SIGNUP,
		draftModelUrl: data.DRAFT_MODEL_URL,
		logLevel: data.LOG_LEVEL,
	};
}
