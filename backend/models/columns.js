// Dates, timestamps and JSON are stored as text, so that both databases give them back alike.
// A column with no default is null until it is given. A `secret` one never leaves the server.
import { DataTypes } from "sequelize";

const column =
	(type, extras) =>
	(defaultValue = null) => ({ type, defaultValue, ...extras });

export const text = column(DataTypes.TEXT);
export const integer = column(DataTypes.INTEGER);
export const decimal = column(DataTypes.DOUBLE);
export const boolean = column(DataTypes.BOOLEAN, { decode: Boolean });
export const json = column(DataTypes.TEXT, { isJson: true, decode: JSON.parse });

export const secret = (attribute) => ({ ...attribute, secret: true });
