// Safari reads the file some time after the click.
const KEEP_URL_MS = 60_000;

export async function saveTextFile({ name, text, mimeType }) {
	const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
	Object.assign(document.createElement("a"), { href, download: name }).click();
	setTimeout(() => URL.revokeObjectURL(href), KEEP_URL_MS);
}
