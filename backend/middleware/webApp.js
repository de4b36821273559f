import { join } from "node:path";
import { fileURLToPath } from "node:url";
import express from "express";
import serveCompressed from "express-static-gzip";

const BUILT = fileURLToPath(new URL("../../frontend/dist", import.meta.url));

const hasHashInName = (path) => /[.-][0-9a-f]{32}\./.test(path);

export function webApp() {
	const router = express.Router();
	router.get("/", (_request, response) => response.redirect("/app/"));
	router.get("/app{/*screen}", (_request, response) =>
		response
			.set("Cache-Control", "no-cache")
			.sendFile(join(BUILT, "index.html"), { dotfiles: "allow" }),
	);
	router.use(
		serveCompressed(BUILT, {
			enableBrotli: true,
			orderPreference: ["br"],
			index: false,
			serveStatic: {
				setHeaders: (response, path) =>
					response.set(
						"Cache-Control",
						hasHashInName(path) ? "max-age=31536000, immutable" : "no-cache",
					),
			},
		}),
	);
	return router;
}
