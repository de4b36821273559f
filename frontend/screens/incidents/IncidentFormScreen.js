import { photoUrl } from "../../../rules/schemas/fields.js";
import { AbsentPage } from "../../components/AbsentPage.js";
import { useConnection, useRecord } from "../../store/hooks.js";
import { IncidentForm } from "./IncidentForm.js";
import { useIncident } from "./useIncident.js";

export function IncidentFormScreen({ route: { params = {} } }) {
	const { loaded } = useConnection();
	const { incident, ...reading } = useIncident(params.id);
	const van = useRecord("vehicles", params.vehicleId);
	if (!loaded || (params.id && !incident)) return <AbsentPage noun="incident" {...reading} />;
	// It comes from an address that anyone can write, and is fetched with the session's token.
	const chatPhoto = photoUrl().safeParse(params.photoUrl).data;
	return <IncidentForm edited={incident} vehicleId={van?.id} photoUrl={chatPhoto} />;
}
