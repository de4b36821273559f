// Who sees which rows and fields of each kind, and how much of it a snapshot holds.
// REST, frames, snapshots, search and photos all ask this table; what it does not grant is hidden.
//
// The first grant that fits a viewer and a row decides the fields:
//   to      the roles that it is for
//   where   (viewer) => { column: [values] }, the same for everyone in a role
//   own     the rows whose `column` is, or lists, the viewer's `key`
//   only    the fields sent besides id and version; or `except`, the fields left out
//   limit   how many of its rows a snapshot holds, in place of the reach's limit
// reach: `field` from and to so many days from today, the latest `limit` rows of each grant,
// and whatever matches `or`. With no reach, a snapshot holds every row.
import { DRIVERS, MANAGERS, OWNERS, ROLES, STAFF } from "../../rules/abilities.js";

const DISPATCHERS = ["dispatcher"];
const theirOwn = { column: "employeeId", key: "employeeId" };
const asMember = { column: "memberIds", key: "id" };
const rollCallDays = (viewer) => ({ date: [viewer.today, viewer.tomorrow] });
const WEEKS_HELD = 110;
const STAFF_ONLY_ANSWER_FIELDS = ["reason", "freedVehicleId", "coveredBy"];

export const VISIBILITY = {
	organisations: { grants: [{ to: ROLES }] },
	users: {
		grants: [
			{ to: MANAGERS },
			{ to: ROLES, own: { column: "id", key: "id" } },
			{ to: ROLES, only: ["employeeId", "role", "active"] },
		],
	},
	invites: { grants: [{ to: MANAGERS }], reach: { field: "expiresAt", from: -60 } },
	accessEvents: { grants: [{ to: MANAGERS }], reach: { field: "at", from: -30, limit: 100 } },
	employees: {
		grants: [
			{ to: MANAGERS },
			{ to: ROLES, own: { column: "id", key: "employeeId" }, except: ["notes"] },
			{ to: DISPATCHERS, only: ["fullName", "role", "status", "phone"] },
			{ to: DRIVERS, only: ["fullName", "role"] },
		],
	},

	shiftTypes: { grants: [{ to: ROLES }] },
	scheduleEntries: {
		grants: [{ to: STAFF }, { to: DRIVERS, where: rollCallDays }, { to: DRIVERS, own: theirOwn }],
		reach: { field: "date", from: -13, to: 21 },
	},
	rollCalls: {
		grants: [
			{ to: STAFF },
			{ to: DRIVERS, where: rollCallDays, except: STAFF_ONLY_ANSWER_FIELDS },
			{ to: DRIVERS, own: theirOwn, except: STAFF_ONLY_ANSWER_FIELDS },
		],
		reach: { field: "date", from: -1, to: 6 },
	},

	vehicles: { grants: [{ to: STAFF }, { to: DRIVERS, only: ["name", "plate", "status"] }] },
	vehicleStatusChanges: { grants: [{ to: STAFF }], reach: { field: "at", from: -30, limit: 100 } },
	vanAssignments: {
		grants: [{ to: STAFF }, { to: DRIVERS, own: theirOwn }],
		reach: { field: "date", from: -1, to: 21 },
	},
	vanHoldings: { grants: [{ to: STAFF }], reach: { field: "date", from: -2, to: 6 } },
	usualVans: { grants: [{ to: STAFF }] },

	incidents: {
		grants: [{ to: STAFF }],
		reach: { field: "occurredAt", from: -60, limit: 1000, or: { status: ["open"] } },
	},
	incidentEvents: { grants: [{ to: STAFF }], reach: { field: "at", from: -14, limit: 200 } },

	threads: {
		grants: [
			{ to: ROLES, where: () => ({ kind: ["org", "rollCall"] }) },
			{ to: STAFF, where: () => ({ kind: ["staff"] }) },
			{ to: ROLES, where: () => ({ kind: ["direct"] }), own: asMember },
		],
		reach: { field: "date", from: -14, to: 21, or: { kind: ["org", "staff", "direct"] } },
	},
	messages: {
		grants: [
			{ to: ROLES, where: () => ({ threadKind: ["org"] }) },
			{ to: ROLES, where: () => ({ threadKind: ["rollCall"] }) },
			{ to: STAFF, where: () => ({ threadKind: ["staff"] }) },
			{ to: ROLES, where: () => ({ threadKind: ["direct"] }), own: asMember },
		],
		reach: { field: "sentAt", from: -60, limit: 150 },
	},

	dashboards: { grants: [{ to: STAFF }] },
	scorecards: {
		grants: [{ to: MANAGERS }, { to: DRIVERS, own: theirOwn, limit: WEEKS_HELD }],
		reach: { field: "weekStart", limit: 400 },
	},
	scorecardWeeks: { grants: [{ to: MANAGERS }], reach: { field: "weekStart", limit: WEEKS_HELD } },
	leaderboards: { grants: [{ to: [...MANAGERS, ...DRIVERS] }] },
	disputes: {
		grants: [{ to: MANAGERS }, { to: DRIVERS, own: theirOwn }],
		reach: { field: "openedAt", from: -60, or: { status: ["open", "submitted"] } },
	},
	outreach: {
		// The draft is the manager's working text; the driver gets what was sent.
		grants: [{ to: MANAGERS }, { to: DRIVERS, own: theirOwn, except: ["draft"] }],
		reach: { field: "sentAt", from: -30, limit: 200 },
	},

	guides: { grants: [{ to: ROLES }] },
	postings: { grants: [{ to: MANAGERS }] },
	applications: { grants: [{ to: MANAGERS }], reach: { field: "appliedAt", limit: 200 } },
	deletionRequests: {
		grants: [{ to: OWNERS }, { to: ROLES, own: { column: "userId", key: "id" } }],
		reach: { field: "requestedAt", from: -90, or: { status: ["pending"] } },
	},
};
