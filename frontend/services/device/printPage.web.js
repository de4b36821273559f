let lastFrame = null;

// expo-print would print the app's own window, so the page gets a frame of its own.
export async function printPage(html) {
	// Some browsers return from print() while still reading the frame, so it stays until the next.
	lastFrame?.remove();
	const frame = Object.assign(document.createElement("iframe"), { title: "Print", srcdoc: html });
	lastFrame = frame;
	frame.setAttribute("sandbox", "allow-same-origin allow-modals");
	frame.setAttribute("aria-hidden", "true");
	frame.tabIndex = -1;
	frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0";

	// A frame's load event waits for its pictures.
	await new Promise((resolve) => {
		frame.addEventListener("load", resolve, { once: true });
		document.body.append(frame);
	});
	frame.contentWindow.print();
}
