import { loadFolder } from "../utils/loadFolder.js";
import { integer, secret, text } from "./columns.js";
import { statementsFor } from "./statements.js";
import { Table } from "./table.js";

const files = await loadFolder(new URL("./", import.meta.url), /\.model\.js$/);

function describe(kind, { attributes: own, ...details }) {
	const attributes = { id: text(), orgId: secret(text()), version: integer(), ...own };
	const columns = Object.keys(attributes);
	return {
		kind,
		...details,
		attributes,
		columns,
		defaults: Object.fromEntries(columns.map((name) => [name, attributes[name].defaultValue])),
		sql: statementsFor(kind, columns),
		publicColumns: columns.filter((name) => !attributes[name].secret),
		decoded: columns.filter((name) => attributes[name].decode),
	};
}

// Each export of a *.model.js file is one table: { noun, attributes, quiet? }.
// Writes to a quiet table take no version, since no device hears of them.
export const MODELS = Object.fromEntries(
	files.flatMap(({ exports }) =>
		Object.entries(exports).map(([kind, model]) => [kind, describe(kind, model)]),
	),
);

export function defineModels(sequelize) {
	const { queryGenerator } = sequelize.getQueryInterface();

	// scope is { run, orgId, version?, changes? }. db.vehicles is then that organisation's vans.
	class Tables {
		constructor(scope) {
			this.scope = scope;
		}
	}

	for (const model of Object.values(MODELS)) {
		const { kind, attributes } = model;
		const defined = sequelize.define(
			kind,
			{ ...attributes, id: { ...attributes.id, primaryKey: true } },
			{ tableName: kind, timestamps: false },
		);
		const selectSql = (options) => queryGenerator.selectQuery(kind, options, defined);
		Object.defineProperty(Tables.prototype, kind, {
			get() {
				return new Table(model, selectSql, this.scope);
			},
		});
	}
	return { tablesIn: (scope) => new Tables(scope) };
}
