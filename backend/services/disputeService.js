import { Op } from "sequelize";
import { addDays, dayName } from "../../rules/dates.js";
import { deadlineOf, standingOn, statusChoices } from "../../rules/disputes.js";
import { conflict } from "../utils/errors.js";

const deadlinePassed = (deadline) =>
	conflict("deadlinePassed", `The time to dispute this scorecard ended on ${dayName(deadline)}.`);

export async function openDispute({ db, timestamp, today, zone }, values) {
	const scorecard = await db.scorecards.require(values.scorecardId);
	const deadline = deadlineOf(scorecard, zone);
	const standing = standingOn(today, { status: "open", deadline });
	if (standing.status === "expired") throw deadlinePassed(deadline);
	const { employeeId, weekStart } = scorecard;
	return db.disputes.insert({
		...values,
		...standing,
		employeeId,
		weekStart,
		deadline,
		openedAt: timestamp,
	});
}

export async function editDispute({ db, today }, { id, ...changes }) {
	const dispute = await db.disputes.require(id);
	const standing = standingOn(today, dispute);
	const status = changes.status ?? standing.status;
	if (!statusChoices(standing).includes(status)) {
		throw status === "expired"
			? conflict("expiresItself", "Only an open dispute expires, and it does so at its deadline.")
			: deadlinePassed(dispute.deadline);
	}
	return db.disputes.update(dispute, { ...changes, ...standing, status });
}

export async function moveDeadlines({ db, today, zone }, scorecard) {
	const deadline = deadlineOf(scorecard, zone);
	for (const dispute of await db.disputes.matching({ scorecardId: scorecard.id })) {
		await db.disputes.update(dispute, { deadline, ...standingOn(today, { ...dispute, deadline }) });
	}
}

// In another zone a scorecard may have been published on another date.
export async function rezoneDeadlines(station) {
	const { db, today } = station;
	const recent = await db.disputes.find({ deadline: { [Op.gte]: addDays(today, -2) } });
	for (const id of new Set(recent.map(({ scorecardId }) => scorecardId))) {
		await moveDeadlines(station, await db.scorecards.get(id));
	}
}

export async function countDown({ db, today }) {
	// The second condition finds those that ran out under a clock that has since been put back.
	const running = { [Op.or]: [{ daysLeft: { [Op.gt]: 0 } }, { deadline: { [Op.gt]: today } }] };
	for (const dispute of await db.disputes.find(running)) {
		await db.disputes.update(dispute, standingOn(today, dispute));
	}
}
