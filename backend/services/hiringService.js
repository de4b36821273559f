export async function addApplication({ db, timestamp }, values) {
	await db.postings.require(values.postingId);
	return db.applications.insert({ ...values, appliedAt: values.appliedAt ?? timestamp });
}

export async function editApplication({ db }, { id, ...changes }) {
	const before = await db.applications.require(id);
	if (changes.postingId) await db.postings.require(changes.postingId);
	return db.applications.update(before, changes);
}
