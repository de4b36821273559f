import { useMemo } from "react";
import { useRecords } from "../../store/hooks.js";

// Red is left out, as it means a problem everywhere else.
const TONES = ["blue", "violet", "green", "neutral", "amber"];

// Cut to four letters, these would read as other words, or as each other.
const USUAL_CODES = new Map([
	["Standard", "Std"],
	["Reserve", "Rsv"],
	["Training", "Trng"],
]);

// At most four characters, which is what a cell holds on a phone.
function abbreviate(name) {
	const words = name.split(/\s+/).map((word) => [...word]);
	const letters =
		words.length > 1
			? [...words[0].slice(0, 2), ...words.at(-1).slice(0, 2)]
			: words[0].slice(0, 4);
	return letters.join("");
}

// The types in their order, each with a `tone` and a `code` that no other has.
export function withLooks(types) {
	const codes = new Set();
	return [...types]
		.sort((a, b) => a.position - b.position)
		.map((type, index) => {
			const short = USUAL_CODES.get(type.name) ?? abbreviate(type.name);
			const code = codes.has(short) ? [...short].slice(0, 2).join("") + (index + 1) : short;
			codes.add(code);
			return { ...type, code, tone: TONES[index % TONES.length] };
		});
}

export function useShiftTypes() {
	const types = useRecords("shiftTypes");
	return useMemo(() => withLooks(types), [types]);
}
