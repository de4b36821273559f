// Takes one person's names, email addresses, phone number and transporter id out of free text.
import { ERASED_NAME } from "../../rules/deletion.js";
import { searchForm, wordsIn } from "../../rules/search.js";

const ERASED_DETAIL = "[erased]";
// Anything shorter would also match route numbers and times.
const SHORTEST_ID = 4;
const SHORTEST_PHONE = 7;
// What is left of a number without its country code or trunk prefix, nearly everywhere.
const PHONE_TAIL = 9;

const bare = (text) => text.normalize("NFD").replace(/\p{M}/gu, "");

// Matches decomposed text with or without its accents, and with any spacing or apostrophe.
function spelling(text) {
	const patternOf = (letter) => {
		if (letter === " ") return "\\s+";
		if ("'’".includes(letter)) return "['’]";
		return `\\u{${letter.codePointAt(0).toString(16)}}\\p{M}*`;
	};
	return [...bare(text)].map(patternOf).join("");
}

const PHONE_GAP = "[ ().-]{0,2}";

function phonePattern(digits) {
	const tail = [...digits].join(PHONE_GAP);
	return `(?:\\+\\d{1,3}${PHONE_GAP})?\\(?(?:\\d${PHONE_GAP})?\\d?${PHONE_GAP}${tail}`;
}

// A name made from an email address, such as "driver", is also an ordinary word.
const isOrdinaryWord = (name) => /^\p{Ll}+$/u.test(name);

function needlesOf({ names, emails, phone, transporterId }) {
	const spelt = (standIn) => (text) => ({
		standIn,
		pattern: spelling(text),
		length: text.length,
		like: wordsIn(searchForm(text)).join("%"),
	});
	const digits = phone.replace(/\D/g, "").slice(-PHONE_TAIL);
	const ids = transporterId?.length >= SHORTEST_ID ? [transporterId] : [];
	const number = {
		standIn: ERASED_DETAIL,
		pattern: `(?![ ).-])${phonePattern(digits)}`,
		length: digits.length,
		like: [...digits].join("%"),
	};
	return [
		...[...emails, ...ids].map(spelt(ERASED_DETAIL)),
		...(digits.length >= SHORTEST_PHONE ? [number] : []),
		...names
			.filter((name) => !isOrdinaryWord(name))
			// "Will" is a name, and "will" is not.
			.map((name) => ({ ...spelt(ERASED_NAME)(name), only: !name.includes(" ") && bare(name) })),
	];
}

// `colleagues` are other people's names: "Ana Ruiz Soto" stays whole when Ana Ruiz is erased.
// Gives redact(value), for text or JSON, and `likes`: a text that needs it has one in its search form.
export function redactionOf(person, colleagues) {
	const own = needlesOf(person);
	const anyOwn = new RegExp(own.map(({ pattern }) => pattern).join("|") || "(?!)", "iu");
	const spared = colleagues
		.filter((name) => anyOwn.test(bare(name)))
		.map((name) => ({ pattern: spelling(name), length: name.length }));
	// The sort is stable, so an exact namesake spares nothing.
	const needles = [...own, ...spared].sort((a, b) => b.length - a.length);
	const choices = needles.map(({ pattern }) => `(${pattern})`).join("|");
	const finder = new RegExp(`(?<![\\p{L}\\p{N}])(?:${choices})(?![\\p{L}\\p{N}\\p{M}])`, "giu");

	function redactText(text) {
		const decomposed = text.normalize("NFD");
		if (!anyOwn.test(decomposed)) return text;
		const redacted = decomposed.replace(finder, (found, ...groups) => {
			const { standIn = found, only } = needles[groups.findIndex(Boolean)];
			return only && bare(found) !== only ? found : standIn;
		});
		return redacted === decomposed ? text : redacted.normalize("NFC");
	}

	function redact(value) {
		if (typeof value === "string") return redactText(value);
		if (value === null || typeof value !== "object") return value;
		if (Array.isArray(value)) return value.map(redact);
		return Object.fromEntries(Object.entries(value).map(([key, each]) => [key, redact(each)]));
	}

	return { redact, likes: own.map(({ like }) => `%${like}%`) };
}
