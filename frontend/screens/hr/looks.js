export const statusLooks = {
	active: { label: "Active", icon: "checkmark-circle", tone: "green" },
	onLeave: { label: "On leave", icon: "pause-circle", tone: "amber" },
	terminated: { label: "Terminated", icon: "close-circle", tone: "neutral" },
};

export const stageLooks = {
	new: { label: "New", icon: "sparkles", tone: "blue" },
	interview: { label: "Interview", icon: "chatbubbles", tone: "violet" },
	offer: { label: "Offer", icon: "document-text", tone: "amber" },
	hired: { label: "Hired", icon: "checkmark-circle", tone: "green" },
	rejected: { label: "Rejected", icon: "close-circle", tone: "neutral" },
};

export const postingLook = ({ open }) =>
	open
		? { label: "Open", icon: "radio-button-on", tone: "green" }
		: { label: "Closed", icon: "lock-closed", tone: "neutral" };
