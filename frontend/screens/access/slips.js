// A slip is { purpose, fullName, email, code, link, server, stationName, expires }.
import { toCsv } from "../../utils/csv.js";
import { html, printDocument } from "../../utils/html.js";
import { QR_COLORS, qrShape } from "./qrShape.js";

const PURPOSES = {
	invite: { tab: "Invite code", aim: "to join" },
	reset: { tab: "Reset code", aim: "to set a new password for" },
};

const SLIP_STYLE = `
	.slip { display: inline-flex; box-sizing: border-box; width: 50%; gap: 4pt; padding: 6pt 6pt 6pt 0;
		align-items: center; vertical-align: top; border: 0.5pt dashed; break-inside: avoid; font-size: 8pt; }
	.slip div { min-width: 0; overflow-wrap: anywhere; }
	.slip svg { flex: none; width: 34mm; height: 34mm; }
	.slip h2 { margin: 0; font-size: 11pt; }
	.code { font: bold 13pt ui-monospace, monospace; }
`;

export const slipMessage = ({ purpose, stationName, link, code, email, expires }) =>
	[
		`Open this ${PURPOSES[purpose].aim} ${stationName} on Station Ops:`,
		link,
		`Code ${code}, for ${email}. It works once, until ${expires}.`,
	].join("\n");

function printedSlip({ purpose, fullName, email, code, link, server, stationName, expires }) {
	const { viewBox, path } = qrShape(link);
	const { aim, tab } = PURPOSES[purpose];
	return html`<section class="slip">
		<svg viewBox="${viewBox}" shape-rendering="crispEdges">
			<path d="${path}" stroke="${QR_COLORS.ink}" />
		</svg>
		<div>
			<h2>${fullName}</h2>
			<p>${email}</p>
			<p class="code">${code}</p>
			<p>Scan ${aim} ${stationName}. Or open ${server} and choose “${tab}”.</p>
			<p class="quiet">Works once, until ${expires}.</p>
		</div>
	</section>`;
}

export const slipSheet = (slips) =>
	printDocument({ title: "Sign-in slips", style: SLIP_STYLE, body: slips.map(printedSlip) });

export const slipsCsv = (slips) =>
	toCsv(
		["Name", "Email", "Code", "Link", "Works until"],
		slips.map(({ fullName, email, code, link, expires }) => [fullName, email, code, link, expires]),
	);
