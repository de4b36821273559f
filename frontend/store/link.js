// One signed-in user's line to one server. Once closed, no answer or timer of it has any effect.
import { RequestError } from "../services/http.js";

export function openLink({ session, openHttp, openSocket, onServerTime, onEnded }) {
	const http = openHttp({ ...session, onServerTime });
	const timers = new Set();

	const link = {
		isOpen: true,
		socket: openSocket(session),

		async send(request) {
			try {
				const response = link.isOpen && (await http(request));
				if (link.isOpen) return response;
			} catch (error) {
				if (error.status === 401) link.end();
				if (link.isOpen) throw error;
			}
			throw new RequestError({ code: "signedOut", message: "You are signed out." });
		},

		// Gives a function that cancels the timer.
		after(delay, work) {
			if (!link.isOpen) return () => {};
			const cancel = () => {
				clearTimeout(timer);
				timers.delete(cancel);
			};
			const timer = setTimeout(() => {
				cancel();
				work();
			}, delay);
			timers.add(cancel);
			return cancel;
		},

		// The server no longer knows this session.
		end() {
			if (link.isOpen) onEnded();
		},

		close() {
			link.isOpen = false;
			timers.forEach((cancel) => cancel());
			link.socket.disconnect();
		},
	};
	return link;
}
