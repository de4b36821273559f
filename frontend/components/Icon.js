import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";
import { inkOf, usePalette } from "../theme/index.js";

// Always decoration: the word beside it, or its button's label, carries the meaning.
export const Icon = memo(function Icon({ name, size = 20, tone = "quiet" }) {
	return <Ionicons aria-hidden name={name} size={size} color={inkOf(usePalette(), tone)} />;
});
