import { Deferred } from "../../navigation/Deferred.js";

// One module for both sheets: code that two bundles share lands in the app's first load.
const load = () => import("./codeSheets.js");

export const DeferredSheet = ({ name, ...rest }) => (
	<Deferred load={load} exportName={name} {...rest} />
);
