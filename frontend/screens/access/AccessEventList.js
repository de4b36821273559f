import { compareText } from "../../../rules/naturalOrder.js";
import { ListRow } from "../../components/ListRow.js";
import { pagingProps } from "../../components/pagingProps.js";
import { RecordList } from "../../components/RecordList.js";
import { useStationTime } from "../../components/useStationTime.js";
import { useConnection, useRecords, useTable } from "../../store/hooks.js";
import { useOlder } from "../../store/useOlder.js";
import { describeAccessEvent } from "./accessEvents.js";

const PAGE = 100;

function EventRow({ event }) {
	const employees = useTable("employees");
	const stationTime = useStationTime();
	return <ListRow {...describeAccessEvent(event, employees)} caption={stationTime(event.at)} />;
}

const renderRow = (event) => <EventRow event={event} />;

const newestFirst = (a, b) => compareText(b.at, a.at) || b.version - a.version;

// `show` is "changes", "signIns" or undefined for both.
export function AccessEventList({ employeeId, show, header }) {
	const { live } = useConnection();
	const query = { employeeId, show, limit: PAGE };
	const older = useOlder("accessEvents", "/access-log", query, { enabled: live });
	const events = useRecords("accessEvents").filter(
		(event) =>
			(!employeeId || event.employeeId === employeeId) &&
			(!show || (event.action === "signedIn") === (show === "signIns")),
	);

	return (
		<RecordList
			data={events.sort(newestFirst)}
			renderRow={renderRow}
			header={header}
			{...pagingProps(older)}
			empty={{
				icon: "time-outline",
				title: live ? "Nothing logged yet" : "Nothing on this device",
				text: live
					? "Invites, changes of access and sign-ins appear here."
					: "Older entries need a connection.",
			}}
		/>
	);
}
