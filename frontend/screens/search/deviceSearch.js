import Fuse from "fuse.js";
import { isErased } from "../../../rules/deletion.js";
import { compareText, sortNaturally } from "../../../rules/naturalOrder.js";
import { bestFirst, rankOf, SEARCH_FORMS, termsOf, wordsIn } from "../../../rules/search.js";

// One slip in a word of four letters, two from seven letters up.
const FUSE_OPTIONS = { threshold: 0.3, shouldSort: false };
const MAY_BE_MISSPELT = /^\p{L}{4,32}$/u;
const MAY_BE_PART_OF_A_CODE = /^(?=.*\d)[\p{L}\p{N}]{3,}$/u;

// The mirror reuses a record until it changes, so its form is worked out once.
const forms = new WeakMap();

function formOf(group, record) {
	if (!forms.has(record)) forms.set(record, SEARCH_FORMS[group](record));
	return forms.get(record);
}

// Fuse looks through a group's distinct words, which are far fewer than the words of its records.
function indexOf(group, records) {
	// Done as the screen opens, so that the first keystroke is as quick as the rest.
	for (const record of records) formOf(group, record);
	let words;
	let fuse;

	// Gives a test of whether a form has something close to the term. V2 is never close to V1.
	function nearTest({ prefix }) {
		const typed = prefix.trim();
		if (MAY_BE_PART_OF_A_CODE.test(typed)) return (form) => form.includes(typed);
		if (!MAY_BE_MISSPELT.test(typed)) return (form) => form.includes(prefix);
		words ??= [...new Set(records.flatMap((record) => wordsIn(formOf(group, record))))];
		fuse ??= new Fuse(words, FUSE_OPTIONS);
		const near = fuse.search(typed).map(({ item }) => ` ${item} `);
		return (form) => near.some((word) => form.includes(word));
	}

	// Close matches stand in only when nothing matches as typed.
	return (terms, older, order) => {
		const held = new Set(records.map(({ id }) => id));
		const rank = (record) => rankOf(formOf(group, record), terms);
		const candidates = [...records, ...older.filter(({ id }) => !held.has(id))];
		const exact = bestFirst(order(candidates.filter((record) => rank(record) !== null)), rank);
		if (exact.length > 0) return exact;
		const tests = terms.map(nearTest);
		const close = records.filter((record) => tests.every((test) => test(formOf(group, record))));
		return bestFirst(order(close), () => 0);
	};
}

const naturallyBy = (field) => (records) => sortNaturally(records, (record) => record[field]);
const latestBy = (field) => (records) => records.sort((a, b) => compareText(b[field], a[field]));

export const indexDrivers = (employees) =>
	indexOf(
		"drivers",
		employees.filter((person) => person.role === "driver" && !isErased(person)),
	);
export const indexVehicles = (vehicles) => indexOf("vehicles", vehicles);
export const indexMessages = (messages) => indexOf("messages", messages);

function scorecardsOf(drivers, held, older) {
	const places = new Map(drivers.map(({ id }, place) => [id, place]));
	const distinct = new Map([...older, ...held].map((scorecard) => [scorecard.id, scorecard]));
	const theirs = [...distinct.values()].filter(({ employeeId }) => places.has(employeeId));
	const latest = bestFirst(latestBy("weekStart")(theirs), () => 0);
	return bestFirst(latest, ({ employeeId }) => places.get(employeeId));
}

const NOTHING = { drivers: [], scorecards: [], vehicles: [], messages: [] };

// `older` is the server's answer to this query or a recent one; what no longer matches drops out.
export function searchDevice(indexes, query, older = NOTHING) {
	const terms = termsOf(query);
	if (terms.length === 0) return NOTHING;
	const drivers = indexes.drivers(terms, older.drivers, naturallyBy("fullName"));
	return {
		drivers,
		scorecards: scorecardsOf(drivers, indexes.scorecards, older.scorecards),
		vehicles: indexes.vehicles(terms, older.vehicles, naturallyBy("name")),
		messages: indexes.messages(terms, older.messages, latestBy("sentAt")),
	};
}
