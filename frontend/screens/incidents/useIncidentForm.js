import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { useWatch } from "react-hook-form";
import { toTimestamp } from "../../../rules/dates.js";
import { isOffTheRoad } from "../../../rules/vans.js";
import { useStationForm } from "../../components/form/useStationForm.js";
import { useNotify } from "../../context/NotifyContext.js";
import { useClient, useTable } from "../../store/hooks.js";
import { changeVanStatus, isOnComingShift } from "../fleet/changeVanStatus.js";
import { incidentFormSchema, instantEntered, momentOf } from "./incidentFormSchema.js";
import { incidentTitle, TYPE_LOOKS } from "./incidentWords.js";
import { changeIncident, logIncident } from "./incidentWrites.js";
import { useDraftPhotos } from "./useDraftPhotos.js";
import { useHolders } from "./useHolders.js";

// The driver and the grounding follow the other fields until someone sets them.
const SUGGESTED = "suggested";

const defaultsOf = ({ edited, vehicleId = null, photoUrl }) => ({
	vehicleId: edited?.vehicleId ?? vehicleId,
	type: edited?.type ?? "damage",
	severity: edited?.severity ?? null,
	description: edited?.description ?? "",
	damageAreas: edited?.damageAreas ?? [],
	employeeId: edited ? edited.employeeId : SUGGESTED,
	ground: SUGGESTED,
	photos: photoUrl ? [{ url: photoUrl }] : [],
});

export function useIncidentForm(given, names) {
	const { edited } = given;
	const { zone } = names;
	const client = useClient();
	const navigation = useNavigation();
	const notify = useNotify();
	const vehicles = useTable("vehicles");
	const wasSaved = useRef(false);
	const [opened] = useState(() => ({
		start: edited ? Date.parse(edited.occurredAt) : client.now(),
		employeeId: edited?.employeeId,
	}));
	const { start } = opened;

	const form = useStationForm({
		schema: incidentFormSchema({ start, zone, now: client.now }),
		defaults: { ...defaultsOf(given), ...momentOf(start, zone) },
		async onSubmit(values, changes) {
			// A second tap can land while the screen is still sliding away.
			if (wasSaved.current) return;
			wasSaved.current = true;
			await (edited ? saveEdit(changes) : saveNew(values));
		},
	});
	const [vehicleId, date, time, severity, chosenDriver, chosenGround] = useWatch({
		control: form.control,
		name: ["vehicleId", "date", "time", "severity", "employeeId", "ground"],
	});
	const draft = useDraftPhotos(form, wasSaved);
	const instant = instantEntered({ date, time }, start, zone);
	const occurredAt = instant === null ? null : toTimestamp(instant);
	const { holders, holder } = useHolders(vehicleId, occurredAt);
	const van = vehicles[vehicleId];
	const employeeId = chosenDriver === SUGGESTED ? (holder?.employeeId ?? null) : chosenDriver;
	const mayGround = !edited && Boolean(van) && !isOffTheRoad(van);
	const ground = mayGround && (chosenGround === SUGGESTED ? severity === "high" : chosenGround);

	const { trigger } = form;
	useEffect(() => {
		if (occurredAt) trigger("time");
	}, [trigger, occurredAt]);

	async function saveNew({ date: _date, time: _time, ...values }) {
		const id = client.newId();
		const title = incidentTitle(values, names);
		logIncident(client, { ...values, id, occurredAt, employeeId }, title, draft.photos);
		const displaces = ground && isOnComingShift(client, van);
		if (ground) {
			const statusReason = `${TYPE_LOOKS[values.type].label} incident, ${severity} severity`;
			await changeVanStatus(client, van, { status: "grounded", statusReason });
		}
		notify(ground ? `Incident logged and ${van.name} grounded` : "Incident logged");
		navigation.replace("Incident", { id, ...(displaces && { offer: "vans" }) });
	}

	function saveEdit({ date: _date, time: _time, ...changes }) {
		if (instant !== start) changes.occurredAt = occurredAt;
		if (employeeId !== opened.employeeId) changes.employeeId = employeeId;
		if (Object.keys(changes).length > 0) {
			changeIncident(client, edited.id, `Edit: ${incidentTitle(edited, names)}`, changes);
		}
		navigation.goBack();
	}

	const setter = (name) => (value) => form.setValue(name, value, { shouldDirty: true });
	return {
		form,
		van,
		draft,
		driver: { holders, holder, value: employeeId, onChange: setter("employeeId") },
		grounding: mayGround && { value: ground, onChange: setter("ground") },
	};
}
