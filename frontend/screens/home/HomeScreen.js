import { ErrorState } from "../../components/ErrorState.js";
import { Placeholder } from "../../components/Placeholder.js";
import { TopPage } from "../../components/TopPage.js";
import {
	useClient,
	useConnection,
	useNow,
	useOrganisation,
	useRecordsWhere,
	useToday,
	useViewer,
} from "../../store/hooks.js";
import { AnswerCard } from "./AnswerCard.js";
import { homeDays } from "./homeDays.js";

function OwnDays() {
	const shifts = useRecordsWhere("scheduleEntries", "employeeId", useViewer()?.employeeId);
	const zone = useOrganisation().timeZone;
	const days = homeDays({ shifts, zone, today: useToday(), now: useNow() });
	return days.map((date) => <AnswerCard key={date} date={date} />);
}

export function HomeScreen() {
	const client = useClient();
	const { loaded, error } = useConnection();
	const notLoaded = error ? <ErrorState onRetry={client.refresh} /> : <Placeholder />;
	return (
		<TopPage title="Home" caption={useOrganisation().name} width="narrow">
			{loaded ? <OwnDays /> : notLoaded}
		</TopPage>
	);
}
