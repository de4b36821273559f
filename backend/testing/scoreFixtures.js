export const LAST_WEEK = "2027-01-03";

export const addScorecard = ({ owner }, { employeeId }, overallScore, values) =>
	owner.create("/scorecards", { employeeId, weekStart: LAST_WEEK, overallScore, ...values });

export const addDispute = ({ owner }, scorecard, values) =>
	owner.create("/disputes", {
		scorecardId: scorecard.id,
		metric: "seatbeltRate",
		reason: "The buckle sensor was faulty",
		...values,
	});
