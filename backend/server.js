import { once } from "node:events";
import { createServer } from "node:http";
import pino from "pino";
import { Server as SocketServer } from "socket.io";
import { createApp } from "./app.js";
import { openDatabase } from "./config/database.js";
import { createAnswerCache } from "./controllers/reusedAnswers.js";
import { createRateLimits } from "./middleware/rateLimits.js";
import { serveSockets } from "./socket.js";
import { createHub } from "./sync/hub.js";
import { createWriteQueue } from "./sync/writeQueue.js";
import { afterWrite, settleDay, startTimers } from "./upkeep/index.js";

// Opens the database and serves the API, the socket and the web app on one port.
export async function openServer(settings) {
	const log = pino({ level: settings.logLevel });
	const database = await openDatabase(settings);
	const io = new SocketServer({ serveClient: false });
	const hub = createHub(io);
	const queue = createWriteQueue({ database, afterWrite, onCommit: hub.deliver, log });
	const server = {
		settings,
		log,
		database,
		io,
		hub,
		queue,
		limits: createRateLimits(),
		answers: createAnswerCache(),
		settleDay: (orgId) => queue.write(orgId, settleDay),
	};

	const listener = createServer(createApp(server));
	io.attach(listener);
	serveSockets(server);
	const timers = startTimers(server);

	async function close() {
		await timers.stop();
		const closed = io.close();
		await queue.idle();
		listener.closeAllConnections();
		await closed;
		await database.close();
	}

	await timers.runAll();
	await once(listener.listen(settings.port, settings.host), "listening");
	const url = `http://${settings.host}:${listener.address().port}`;
	return Object.assign(server, { url, runTimers: timers.runAll, close });
}
