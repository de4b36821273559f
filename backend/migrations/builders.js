// Released migrations use these, so a change here must leave the tables that they make the same.
import { DataTypes } from "sequelize";

const column =
	(type) =>
	(more = {}) => ({ type, allowNull: false, ...more });

export const text = column(DataTypes.TEXT);
export const integer = column(DataTypes.INTEGER);
export const decimal = column(DataTypes.DOUBLE);
export const boolean = column(DataTypes.BOOLEAN);
export const optional = { allowNull: true };
export const idOf = (model, more) => text({ references: { model, key: "id" }, ...more });

// A table of one organisation's rows. An index is a list of columns, or addIndex's options.
export async function createRecordTable(queryInterface, name, columns, indexes = [["orgId"]]) {
	await queryInterface.createTable(name, {
		id: text({ primaryKey: true }),
		orgId: name === "organisations" ? text() : idOf("organisations"),
		version: integer(),
		...columns,
	});
	for (const index of indexes) {
		await queryInterface.addIndex(name, Array.isArray(index) ? { fields: index } : index);
	}
}

export const unique = (...fields) => ({ fields, unique: true });
