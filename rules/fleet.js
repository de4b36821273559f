import { isOffTheRoad } from "./vans.js";

// Whether this status would let the van be handed out more freely than it is now.
export const returnsToService = (vehicle, status) =>
	status !== vehicle.status &&
	(status === "active" || (isOffTheRoad(vehicle) && !isOffTheRoad({ status })));
