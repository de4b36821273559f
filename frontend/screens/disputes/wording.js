import { plural } from "../../utils/words.js";

export const disputeLooks = {
	open: { label: "Open", icon: "hourglass", tone: "amber" },
	submitted: { label: "Submitted", icon: "paper-plane", tone: "blue" },
	won: { label: "Won", icon: "checkmark-circle", tone: "green" },
	lost: { label: "Lost", icon: "close-circle", tone: "red" },
	expired: { label: "Expired", icon: "time", tone: "neutral" },
};

export const timeLeft = (daysLeft) => `${plural(daysLeft, "day")} left`;

export const isCountingDown = ({ status, daysLeft }) =>
	daysLeft > 0 && (status === "open" || status === "submitted");
