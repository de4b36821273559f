// Runs the nginx configuration of docs/hosting.md, with only its addresses and paths changed.
import assert from "node:assert/strict";
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { Agent } from "node:https";
import { tmpdir, userInfo } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import axios from "axios";
import { listenAs, scratchHost, smallPhoto, workAnEvening } from "../backend/testing/hosting.js";
import { eventually, TOMORROW } from "../backend/testing/testServer.js";
import { freePort } from "../scripts/lib/freePort.js";

const MANUAL = readFileSync(new URL("../docs/hosting.md", import.meta.url), "utf8");
const MEGABYTE = 1024 * 1024;

function makeCertificate(folder) {
	const request = `req -x509 -newkey rsa:2048 -nodes -days 1 -keyout privkey.pem -out fullchain.pem
		-subj /CN=localhost -addext subjectAltName=IP:127.0.0.1`;
	execFileSync("openssl", request.split(/\s+/), { cwd: folder, stdio: "pipe" });
	return readFileSync(join(folder, "fullchain.pem"));
}

function startNginx(t, folder, { plainPort, tlsPort, serverPort }) {
	const documented = /```nginx\n(.*?)```/s
		.exec(MANUAL)[1]
		.replace("127.0.0.1:4700", `127.0.0.1:${serverPort}`)
		.replace("listen 80", `listen 127.0.0.1:${plainPort}`)
		.replace("listen 443", `listen 127.0.0.1:${tlsPort}`)
		.replaceAll("/etc/letsencrypt/live/ops.example.com", folder);
	const spools = ["client_body", "proxy", "fastcgi", "uwsgi", "scgi"];
	writeFileSync(
		join(folder, "nginx.conf"),
		`daemon off; user ${userInfo().username}; pid nginx.pid; events {}
		http { access_log off; ${spools.map((name) => `${name}_temp_path ${name};`).join(" ")}
		${documented} }`,
	);
	const nginx = spawn("nginx", ["-p", folder, "-c", "nginx.conf", "-e", "stderr"], {
		env: { PATH: `${process.env.PATH}:/usr/sbin` },
		stdio: "inherit",
	});
	t.after(async () => {
		if (nginx.kill()) await once(nginx, "exit");
		rmSync(folder, { recursive: true });
	});
	return once(nginx, "spawn");
}

test("the documented nginx carries the app, the API, the socket and photos over TLS", async (t) => {
	const host = await scratchHost(t);
	const [plainPort, tlsPort, serverPort] = await Promise.all([freePort(), freePort(), freePort()]);
	const publicUrl = `https://127.0.0.1:${tlsPort}`;
	const folder = mkdtempSync(join(tmpdir(), "station-ops-nginx-"));
	const ca = makeCertificate(folder);
	const direct = await host.start();
	const { owner, driver } = await workAnEvening(direct.url);
	await direct.stop("SIGTERM");
	await host.start({ PORT: serverPort, PUBLIC_URL: publicUrl, TLS_PROXY: "true" });
	await startNginx(t, folder, { plainPort, tlsPort, serverPort });

	const as = ({ token }) =>
		axios.create({
			baseURL: publicUrl,
			httpsAgent: new Agent({ ca }),
			headers: { Authorization: `Bearer ${token}` },
			validateStatus: null,
			proxy: false,
		});
	await eventually(() =>
		as(owner)
			.get("/health")
			.catch(() => null),
	);

	const plain = await fetch(`http://127.0.0.1:${plainPort}/app/`, { redirect: "manual" });
	assert.equal(plain.headers.get("location"), "https://127.0.0.1/app/");
	const page = await as(owner).get("/");
	assert.match(page.data, /<title>Station Ops/);
	assert.match(page.headers["strict-transport-security"], /max-age=/);

	const socket = await listenAs(t, publicUrl, owner, { ca });
	await as(driver).put(`/roll-call/${TOMORROW}/${driver.employeeId}`, { status: "declined" });
	await eventually(() => socket.records("rollCalls").some(({ status }) => status === "declined"));

	const photo = await smallPhoto();
	function upload(size) {
		const form = new FormData();
		form.append("file", new Blob([Buffer.concat([photo], size)]), "van.jpg");
		return as(owner).post("/media", form);
	}
	assert.equal((await upload(10 * MEGABYTE)).status, 201);
	assert.equal((await upload(11 * MEGABYTE)).data.error.code, "tooLarge");

	// The proxy's word for the address is taken, so a guesser cannot claim a new one each time.
	const guess = { email: driver.email, password: "not the password" };
	let answer;
	for (let tries = 0; tries < 20; tries += 1) {
		const headers = { "X-Forwarded-For": `192.0.2.${tries}` };
		answer = await as(driver).post("/auth/login", guess, { headers });
	}
	assert.equal(answer.status, 429);
});
