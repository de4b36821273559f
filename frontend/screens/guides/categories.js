import { optionsOf } from "../../utils/words.js";

export const CATEGORIES = {
	delivery: { label: "Delivery", icon: "cube-outline", tone: "blue" },
	safety: { label: "Safety", icon: "shield-checkmark-outline", tone: "green" },
	other: { label: "Other", icon: "document-text-outline", tone: "violet" },
};

export const categoryOptions = optionsOf(CATEGORIES);
