import { useIsRoomy } from "../theme/index.js";
import { Button } from "./Button.js";
import { IconButton } from "./IconButton.js";
import { useIsTextLarge } from "./useIsTextLarge.js";

// Shows its label where there is room, and its icon alone where there is not.
// A `brief` label fits a phone too, unless the text is large.
export function ActionButton({ variant = "outlined", brief, ...rest }) {
	const isRoomy = useIsRoomy();
	const isTextLarge = useIsTextLarge();
	if (isRoomy || (brief && !isTextLarge)) return <Button small variant={variant} {...rest} />;
	return <IconButton variant={variant} {...rest} label={rest["aria-label"] ?? rest.label} />;
}
