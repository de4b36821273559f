import { useRef, useState } from "react";
import { pickTableFile } from "../../services/device/tableFile.js";
import { useClient } from "../../store/hooks.js";

const PATIENCE_MS = 120_000;
const NEEDS_CONNECTION =
	"Importing needs a connection, and no answer came. Trying again is safe: nothing is added twice.";

// One file's way from the picker to the station. The state is any of:
//   file, weekStart   what was chosen
//   preview, outcome  the report of the dry run, and of the import itself
//   question          the server's refusal that asks which week is meant
//   error, busy
export function useImport(kind) {
	const client = useClient();
	const [state, setState] = useState({});
	const isSending = useRef(false);

	// Shows `known` while it waits, and beside whatever comes back.
	async function send(known, fields, reportAs) {
		if (isSending.current) return;
		isSending.current = true;
		setState({ ...known, busy: true });
		const body = new FormData();
		for (const [field, value] of Object.entries({ ...fields, weekStart: known.weekStart })) {
			if (value) body.append(field, String(value));
		}
		body.append("file", known.file.formPart);
		const request = { method: "post", path: `/${kind}/import`, body, timeout: PATIENCE_MS };
		const { report, refusal } = await client.request(request).then(
			(answer) => ({ report: answer }),
			(error) => ({ refusal: error }),
		);
		isSending.current = false;

		if (report) setState({ ...known, [reportAs]: report });
		else if (["ambiguousWeek", "weekMissing"].includes(refusal.code)) {
			setState({ file: known.file, question: refusal });
		}
		// Someone else imported the week since the preview, which now has that to say.
		else if (refusal.code === "weekExists") await check(known);
		else {
			const mayRetry = refusal.status === 0 || refusal.status >= 500;
			const message = refusal.status === 0 ? NEEDS_CONNECTION : refusal.message;
			setState({ ...known, error: { message, mayRetry } });
		}
	}

	const check = ({ file, weekStart }) => send({ file, weekStart }, { dryRun: true }, "preview");

	async function choose() {
		const file = await pickTableFile().catch(() => {
			setState({ error: { message: "The file could not be opened. Choose it again." } });
		});
		if (file) await check({ file });
	}

	const { file, weekStart, preview } = state;
	return {
		...state,
		choose,
		checkAgain: () => check(state),
		answerWeek: (date) => check({ file, weekStart: date }),
		commit: (fields) => send({ file, weekStart, preview }, fields, "outcome"),
	};
}
