// Matching by whole words and prefixes, the same on a device and in either database.

export const QUERY_LENGTH = 200;
export const MOST_RESULTS = 20;
const MOST_TERMS = 8;

const WHOLE_WORDS = 0;
const PREFIXES = 1;

const WORD = /[\p{L}\p{N}]+/gu;
const EDGE_PUNCTUATION = /^["'(“¿¡]+|["')”.,;:!?]+$/g;
// Letters that Unicode does not take apart, and full-width stand-ins for what LIKE treats specially.
const STAND_INS = {
	ß: "ss",
	ς: "σ",
	ı: "i",
	ł: "l",
	ø: "o",
	đ: "d",
	"’": "'",
	"%": "％",
	_: "＿",
	"\\": "＼",
};

// Lower case with no accents, and a space on both sides of each word: "V1's" is " v1 ' s ".
export const searchForm = (text) =>
	text
		.normalize("NFKD")
		.toLowerCase()
		.replace(/\p{M}/gu, "")
		.replace(/[ßςıłøđ’%_\\]/g, (letter) => STAND_INS[letter])
		.replace(WORD, " $& ");

export const wordsIn = (form) => form.match(WORD) ?? [];

// What must be in a text's search form for each part of a query to match it.
export function termsOf(query) {
	const forms = query
		.slice(0, QUERY_LENGTH)
		.split(/[\s\0]+/)
		.map((part) => searchForm(part.replace(EDGE_PUNCTUATION, "") || part))
		.filter((form) => form.trim());
	return [...new Set(forms)].slice(0, MOST_TERMS).map((whole) => ({
		whole,
		prefix: whole.trimEnd(),
	}));
}

// WHOLE_WORDS, PREFIXES, or null when a term is missing.
export function rankOf(form, terms) {
	if (terms.length === 0 || !terms.every(({ prefix }) => form.includes(prefix))) return null;
	return terms.every(({ whole }) => form.includes(whole)) ? WHOLE_WORDS : PREFIXES;
}

// Records come as their viewer may see them, so a hidden field never makes a match.
const formOf = (...fields) => searchForm(fields.filter(Boolean).join(" "));

export const SEARCH_FORMS = {
	drivers: ({ fullName, email, phone, transporterId }) =>
		formOf(fullName, email, phone, phone?.replace(/\D/g, ""), transporterId),
	vehicles: ({ name, plate, vin, type }) => formOf(name, plate, vin, type),
	messages: ({ text }) => formOf(text),
};

// Keeps the given order among records that match equally well.
export const bestFirst = (records, rank) =>
	records
		.map((record) => ({ record, rank: rank(record) }))
		.filter((match) => match.rank !== null)
		.sort((a, b) => a.rank - b.rank)
		.slice(0, MOST_RESULTS)
		.map(({ record }) => record);
