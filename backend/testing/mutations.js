// Bad and borderline values, made from a JSON Schema and a value that fits it.
const TEXTS = ["", " ", "a\0b", "\ud800", "'\"\\%_;--$1?:a", "😀\u202e\n", "constructor", "-1"];
const NUMBERS = [-1, 0, 0.5, 2 ** 31, 2 ** 53, 1e308];
const WRONG_TYPES = [undefined, null, true, 7, "text", [], [[null]], {}, { toString: 1 }];
const BY_FORMAT = {
	date: ["2027-02-30", "0000-01-01", "1950-01-01", "2199-12-31", "9999-12-31"],
	"date-time": ["2027-01-15T24:00:60Z", "1950-01-01T00:00:00+23:59", "2199-12-31T23:59:59-23:59"],
};

const branchesOf = (schema) => (schema.anyOf ?? schema.oneOf)?.flatMap(branchesOf) ?? [schema];
const atAndPast = (limit, make) => (limit === undefined ? [] : [make(limit), make(limit + 1)]);

function suitedTo(schema, valid, ids) {
	const { type, format, maxLength, maxItems, minimum, maximum } = schema;
	if (schema.enum) return [...schema.enum, "constructor"];
	if (format === "uuid") return [...ids, "a\0b"];
	if (format in BY_FORMAT) return BY_FORMAT[format];
	if (type === "string")
		return [...TEXTS, ...atAndPast(maxLength, (length) => "語".repeat(length))];
	if (type === "boolean") return [false];
	if (type === "number" || type === "integer") {
		return [...NUMBERS, minimum, minimum - 1, maximum, maximum + 1].filter(Number.isFinite);
	}
	if (type === "array") {
		const [first, ...rest] = valid ?? [];
		return [
			[first, first],
			...atAndPast(maxItems, (length) => Array(length).fill(first)),
			...mutationsOf(schema.items ?? {}, first, ids).map((item) => [item, ...rest]),
		];
	}
	return fieldMutations(schema, valid, ids);
}

// `ids` are well-formed, and of nothing, of another kind of record or of another station.
const mutationsOf = (schema, valid, ids) => [
	...WRONG_TYPES,
	...branchesOf(schema).flatMap((branch) => suitedTo(branch, valid, ids)),
];

// Copies of an object, each with one field changed.
export const fieldMutations = ({ properties = {} }, valid, ids) =>
	Object.entries(properties).flatMap(([name, schema]) =>
		mutationsOf(schema, valid?.[name], ids).map((value) => ({ ...valid, [name]: value })),
	);

export const BROKEN_BODIES = [
	"",
	"{",
	"null",
	"[]",
	'"text"',
	'{"__proto__":{"role":"owner"},"constructor":{"prototype":1}}',
	`{"deep":${"[".repeat(50_000)}${"]".repeat(50_000)}}`,
	Buffer.from([0xff, 0xfe, 0x00, 0x7b]),
];
