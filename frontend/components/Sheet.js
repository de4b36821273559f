import { ConfirmOutlet } from "./ConfirmOutlet.js";
import { SheetFrame } from "./SheetFrame.js";

export function Sheet({ visible = true, ...rest }) {
	return visible ? <SheetFrame overlay={<ConfirmOutlet />} {...rest} /> : null;
}
