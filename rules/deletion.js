import { addDays, dateIn } from "./dates.js";

export const DELETION_DAYS = 30;

// Stands wherever an erased person's name stood.
export const ERASED_NAME = "Deleted user";

export const isErased = ({ fullName }) => fullName === ERASED_NAME;

export const deletionDueOn = ({ requestedAt }, zone) =>
	addDays(dateIn(zone, Date.parse(requestedAt)), DELETION_DAYS);
