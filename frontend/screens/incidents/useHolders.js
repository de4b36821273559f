import { heldAt, holdersUpTo } from "../../../rules/holdings.js";
import { useRecordsWhere } from "../../store/hooks.js";
import { useOlder } from "../../store/useOlder.js";

// Who had the van at a timestamp, and the few before. The device knows the last few days by itself.
export function useHolders(vehicleId, at) {
	const enabled = Boolean(vehicleId && at);
	useOlder("vanHoldings", `/vehicles/${vehicleId}/drivers`, { at }, { enabled });
	const holdings = useRecordsWhere("vanHoldings", "vehicleId", vehicleId);
	const holders = enabled ? holdersUpTo(holdings, at) : [];
	return { holders, holder: holders.find((holding) => heldAt(holding, at)) };
}
