import { useCallback, useContext } from "react";
import { shallowEqual, useDispatch, useSelector } from "react-redux";
import { can } from "../../rules/abilities.js";
import { ClientContext } from "../context/ClientContext.js";
import { localValueSet } from "./local.js";
import {
	selectConnection,
	selectOrganisation,
	selectRecords,
	selectTable,
	selectToday,
	selectUnsent,
	selectView,
} from "./selectors.js";

// What screens get until the first snapshot arrives.
const UNKNOWN_ORGANISATION = { name: "", timeZone: "UTC", weekStartsOn: 0 };

export const useClient = () => useContext(ClientContext);

export const useSession = () => useSelector((state) => state.session);

export const useViewer = () => useSelector((state) => state.session.viewer);

export function useAbilities() {
	const role = useViewer()?.role;
	return useCallback((ability) => can(role, ability), [role]);
}

export const useOrganisation = () => useSelector(selectOrganisation) ?? UNKNOWN_ORGANISATION;

// The station's date.
export const useToday = () => useSelector(selectToday);

// The start of the present minute on the server's clock. For a stamp, use client.now().
export const useNow = () => useSelector((state) => state.clock.minute);

export const useConnection = () => useSelector(selectConnection, shallowEqual);

// How many writes are `waiting`, `refused` or `unsaved`.
export const useUnsentCount = (which) => useSelector((state) => selectUnsent(state)[which]);

export const useOutbox = () => useSelector((state) => state.outbox);

// Records by id.
export const useTable = (kind) => useSelector((state) => selectTable(state, kind));

export const useRecords = (kind) => useSelector((state) => selectRecords(state, kind));

export const useRecord = (kind, id) => useSelector((state) => selectView(state, kind).find(id));

// The records whose `field` is `value`. The list keeps its identity until one of them changes.
export function useRecordsWhere(kind, field, value) {
	const select = useCallback(
		(state) => selectView(state, kind).where(field, value),
		[kind, field, value],
	);
	return useSelector(select, shallowEqual);
}

// Like useState, but kept on this device for this user until they sign out.
export function useLocalValue(key) {
	const dispatch = useDispatch();
	const setValue = useCallback((value) => dispatch(localValueSet({ key, value })), [dispatch, key]);
	return [useSelector((state) => state.local.values[key]), setValue];
}
