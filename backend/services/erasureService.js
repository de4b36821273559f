// Erases one person. docs/privacy.md says what goes and what stays.
import { Op } from "sequelize";
import { ERASED_NAME } from "../../rules/deletion.js";
import { threadIdOf } from "../../rules/ids.js";
import { redactionOf } from "../utils/redaction.js";
import { eraseAccount } from "./accountService.js";
import { reword } from "./chatService.js";
import { editEmployee } from "./employeeService.js";
import { erasePhotos, photoUrlOf } from "./mediaService.js";

// Where one person may have written about another, besides messages.
const FREE_TEXT = {
	employees: ["notes"],
	rollCalls: ["reason"],
	vehicles: ["statusReason"],
	vehicleStatusChanges: ["reason"],
	incidents: ["description", "claimReference"],
	incidentEvents: ["text"],
	disputes: ["reason", "note"],
	outreach: ["draft", "sentText"],
	guides: ["title", "bodyMarkdown"],
	postings: ["title", "description"],
	applications: ["name", "contact"],
};

const distinct = (values) => [...new Set(values.filter(Boolean))];
// The first test lets the database use its index of notices.
const mentioning = (employeeId) => ({ mentions: { [Op.ne]: "[]", [Op.substring]: employeeId } });

// Notices and invites remember names and addresses that the person has since changed.
async function identityOf({ db }, employee, user) {
	const notices = await db.messages.find(mentioning(employee.id));
	const mentions = notices.flatMap((notice) => notice.mentions);
	const invites = await db.invites.matching({ employeeId: employee.id });
	const pastNames = mentions.filter((each) => each.employeeId === employee.id);
	return {
		...employee,
		names: distinct([employee.fullName, ...pastNames.map(({ name }) => name)]),
		emails: distinct([employee, user, ...invites].map((holder) => holder?.email)),
	};
}

async function eraseChatPhotos(station, userId) {
	const { db } = station;
	const uploads = await db.media.matching({ uploadedBy: userId });
	const urls = uploads.map(({ id }) => photoUrlOf(id));
	await erasePhotos(station, urls);
	const where = {
		photoUrl: { [Op.ne]: null },
		[Op.or]: [{ senderId: userId }, { photoUrl: urls }],
	};
	for (const message of await db.messages.find(where)) {
		await db.messages.update(message, { photoUrl: null });
	}
}

async function eraseOwnNotices({ db, organisation }, userId) {
	const threadId = threadIdOf(organisation.id, { kind: "direct", memberIds: [userId] });
	for (const message of await db.messages.matching({ threadId })) await db.messages.remove(message);
	const thread = await db.threads.get(threadId);
	if (thread) await db.threads.remove(thread);
}

async function eraseReasonsAndCoaching({ db }, employeeId) {
	for (const rollCall of await db.rollCalls.find({ employeeId, reason: { [Op.ne]: null } })) {
		await db.rollCalls.update(rollCall, { reason: null });
	}
	for (const outreach of await db.outreach.matching({ employeeId })) {
		await db.outreach.update(outreach, { draft: "", sentText: "" });
		await db.messages.update(await db.messages.require(outreach.messageId), reword(""));
	}
}

// An application is theirs if it has their name, and either their contact or led to a hire.
async function eraseApplications({ db }, { redact }) {
	for (const application of await db.applications.find()) {
		const { name, contact, stage } = application;
		const isTheirs =
			redact(name) === ERASED_NAME && (stage === "hired" || redact(contact) !== contact);
		if (isTheirs) await db.applications.remove(application);
	}
}

// A notice says whom it names, so a namesake's notices stay as they are.
function unnamed({ text, mentions }, employeeId) {
	const isThem = (mention) => mention.employeeId === employeeId;
	let rest = text;
	let done = "";
	for (const mention of mentions) {
		const start = rest.indexOf(mention.name);
		if (start < 0) continue;
		done += rest.slice(0, start) + (isThem(mention) ? ERASED_NAME : mention.name);
		rest = rest.slice(start + mention.name.length);
	}
	return { text: done + rest, mentions: mentions.filter((mention) => !isThem(mention)) };
}

async function redactMessages({ db }, { id, names }, { redact, likes }) {
	const suspects = likes.map((like) => ({ searchText: { [Op.like]: like } }));
	for (const message of await db.messages.find({ [Op.or]: [mentioning(id), ...suspects] })) {
		const { text, mentions } = unnamed(message, id);
		const namesNamesake = mentions.some(({ name }) => names.includes(name));
		await db.messages.update(message, { ...reword(namesNamesake ? text : redact(text)), mentions });
	}
}

async function redactRecords({ db }, { redact }) {
	for (const [kind, columns] of Object.entries(FREE_TEXT)) {
		const filled = { [Op.or]: columns.map((column) => ({ [column]: { [Op.ne]: "" } })) };
		for (const row of await db[kind].find(filled)) {
			if (columns.every((column) => redact(row[column]) === row[column])) continue;
			const redacted = columns.map((column) => [column, redact(row[column])]);
			await db[kind].update(row, Object.fromEntries(redacted));
		}
	}
	// An incident's timeline keeps each earlier wording.
	for (const event of await db.incidentEvents.find({ changes: { [Op.ne]: "{}" } })) {
		const wordings = Object.entries(event.changes)
			.filter(([field]) => FREE_TEXT.incidents.includes(field))
			.map(([field, change]) => [field, redact(change)]);
		const changes = { ...event.changes, ...Object.fromEntries(wordings) };
		await db.incidentEvents.update(event, { changes });
	}
}

// A receipt keeps the report of its write, and an import's report quotes its file.
async function redactReceipts({ organisation, run }, { redact }, userId) {
	const receipts = await run(
		`SELECT id, outcome FROM receipts WHERE outcome LIKE '%"report":%'
			AND substr(id, 1, 36) IN (SELECT id FROM users WHERE "orgId" = $1)`,
		[organisation.id],
	);
	for (const { id, outcome } of receipts) {
		const receipt = JSON.parse(outcome);
		const redacted = JSON.stringify({ ...receipt, report: redact(receipt.report) });
		if (redacted === outcome) continue;
		await run("UPDATE receipts SET outcome = $2 WHERE id = $1", [id, redacted]);
	}
	if (userId) await run("DELETE FROM receipts WHERE id LIKE $1", [`${userId}:%`]);
}

export async function erasePerson(station, employeeId) {
	const { db } = station;
	const [user] = await db.users.matching({ employeeId });
	const identity = await identityOf(station, await db.employees.require(employeeId), user);
	const colleagues = await db.employees.find({ id: { [Op.ne]: employeeId } });
	const redaction = redactionOf(
		identity,
		colleagues.map(({ fullName }) => fullName),
	);

	const employee = await editEmployee(station, { id: employeeId, status: "terminated" });
	await eraseAccount(station, employeeId);
	await db.employees.update(employee, {
		fullName: ERASED_NAME,
		phone: "",
		email: null,
		transporterId: null,
		notes: "",
	});
	// First, since coaching that they sent themself is among their own notices.
	await eraseReasonsAndCoaching(station, employeeId);
	if (user) {
		await eraseChatPhotos(station, user.id);
		await eraseOwnNotices(station, user.id);
	}
	await eraseApplications(station, redaction);
	await redactMessages(station, identity, redaction);
	await redactRecords(station, redaction);
	await redactReceipts(station, redaction, user?.id);
}
