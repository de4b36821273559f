import { tierOf } from "../../../rules/scores.js";
import { creating, deleting, patching, rowPatched } from "../../store/writes.js";

const SCORECARDS = { kind: "scorecards", path: "/scorecards" };

export const addingScorecard = (values, fullName) =>
	creating({
		...SCORECARDS,
		label: `Add a scorecard for ${fullName}`,
		values,
		defaults: { tier: tierOf(values.overallScore) },
	});

export function editingScorecard({ id, overallScore }, changes, fullName) {
	const tier = tierOf(changes.overallScore ?? overallScore);
	return {
		...patching({ ...SCORECARDS, label: `Edit ${fullName}'s scorecard`, id, changes }),
		effects: [rowPatched("scorecards", id, { ...changes, tier })],
	};
}

export const deletingScorecard = ({ id }, fullName) =>
	deleting({ ...SCORECARDS, label: `Delete ${fullName}'s scorecard`, id });
