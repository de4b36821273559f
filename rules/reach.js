// A reach is the slice of a kind that a snapshot holds: { field, from?, to?, or? }.
// `to` is included; a row that matches `or` is held however old it is.
export function withinReach(row, reach) {
	if (!reach) return true;
	const { field, from, to, or } = reach;
	if (or && Object.entries(or).every(([name, values]) => values.includes(row[name]))) return true;
	return (!from || row[field] >= from) && (!to || row[field] <= to);
}
