import { StyleSheet, View } from "react-native";
import { addDays, dateIn, instantOf, toTimestamp, weekStartOf } from "../../../rules/dates.js";
import { DISPUTE_DAYS } from "../../../rules/disputes.js";
import { date } from "../../../rules/schemas/fields.js";
import { scorecardSchema } from "../../../rules/schemas/scores.js";
import { METRICS } from "../../../rules/scores.js";
import { Button } from "../../components/Button.js";
import { DateField } from "../../components/form/MomentField.js";
import { NumberField } from "../../components/form/NumberField.js";
import { SubmitButton } from "../../components/form/SubmitButton.js";
import { useStationForm } from "../../components/form/useStationForm.js";
import { InnerPage } from "../../components/InnerPage.js";
import { Row } from "../../components/Layout.js";
import { Panel } from "../../components/Panel.js";
import { Placeholder } from "../../components/Placeholder.js";
import { Txt } from "../../components/Txt.js";
import { WithRecord } from "../../components/WithRecord.js";
import { useConfirm } from "../../context/ConfirmContext.js";
import { useNotify } from "../../context/NotifyContext.js";
import {
	useClient,
	useConnection,
	useOrganisation,
	useRecords,
	useToday,
} from "../../store/hooks.js";
import { useIsRoomy } from "../../theme/index.js";
import { DriverField } from "./DriverField.js";
import { addingScorecard, deletingScorecard, editingScorecard } from "./scorecardWrites.js";
import { useNameOf } from "./useNameOf.js";
import { weekName } from "./weeks.js";

// Deadlines count whole days, so the form asks only for the day of publication.
const formSchema = scorecardSchema
	.omit({ publishedAt: true })
	.extend({ publishedOn: date("Choose the day it was published") });

const forServer = ({ publishedOn, ...values }, zone) => ({
	...values,
	...(publishedOn && { publishedAt: toTimestamp(instantOf(publishedOn, "12:00", zone)) }),
});

const figuresOf = (scorecard) =>
	Object.fromEntries(METRICS.map(({ name }) => [name, scorecard[name] ?? null]));

function FigureFields({ form }) {
	const share = useIsRoomy() ? styles.half : styles.whole;
	return (
		<Panel>
			<Txt variant="caption">Only the overall score is required.</Txt>
			<Row wrap gap="md" style={styles.figures}>
				{METRICS.map(({ name, label, whole, unit }) => (
					<View key={name} style={share}>
						<NumberField {...{ form, name, whole }} label={unit ? `${label} (${unit})` : label} />
					</View>
				))}
			</Row>
			<DateField
				form={form}
				name="publishedOn"
				label="Published on"
				max={useToday()}
				hint={`Disputes close ${DISPUTE_DAYS} days after this.`}
			/>
		</Panel>
	);
}

function AddForm({ navigation }) {
	const client = useClient();
	const notify = useNotify();
	const nameOf = useNameOf();
	const today = useToday();
	const held = useRecords("scorecards");
	const { timeZone, weekStartsOn } = useOrganisation();
	const isNew = ({ employeeId, weekStart }) =>
		!held.some((other) => other.employeeId === employeeId && other.weekStart === weekStart);
	const form = useStationForm({
		schema: formSchema.refine(isNew, {
			path: ["weekStart"],
			error: "This driver already has a scorecard for that week",
		}),
		defaults: {
			employeeId: null,
			weekStart: addDays(weekStartOf(today, weekStartsOn), -7),
			publishedOn: today,
			...figuresOf({}),
		},
		onSubmit(entered) {
			const values = { id: client.newId(), ...forServer(entered, timeZone) };
			client.write(addingScorecard(values, nameOf(values)));
			notify("Scorecard added");
			navigation.replace("Scorecard", { id: values.id });
		},
	});

	return (
		<InnerPage footer={<SubmitButton form={form} label="Add scorecard" />}>
			<Panel>
				<DriverField form={form} />
				<DateField form={form} name="weekStart" label="First day of the week" max={today} />
			</Panel>
			<FigureFields form={form} />
		</InnerPage>
	);
}

function EditForm({ scorecard, navigation }) {
	const { employeeId, weekStart, publishedAt } = scorecard;
	const client = useClient();
	const confirm = useConfirm();
	const notify = useNotify();
	const fullName = useNameOf()(scorecard);
	const { timeZone } = useOrganisation();
	const publishedOn = dateIn(timeZone, Date.parse(publishedAt));
	const form = useStationForm({
		schema: formSchema,
		defaults: { employeeId, weekStart, publishedOn, ...figuresOf(scorecard) },
		onSubmit(_values, changes) {
			if (Object.keys(changes).length > 0) {
				client.write(editingScorecard(scorecard, forServer(changes, timeZone), fullName));
				notify("Scorecard saved");
			}
			navigation.goBack();
		},
	});

	async function remove() {
		const isSure = await confirm({
			title: "Delete this scorecard?",
			text: `${fullName}'s figures for ${weekName(weekStart)} will be removed for everyone.`,
			confirmLabel: "Delete",
			destructive: true,
		});
		if (!isSure) return;
		client.write(deletingScorecard(scorecard, fullName));
		navigation.navigate("Scorecards");
	}

	return (
		<InnerPage title="Edit scorecard" footer={<SubmitButton form={form} label="Save scorecard" />}>
			<Txt tone="quiet">
				{fullName} · {weekName(weekStart)}
			</Txt>
			<FigureFields form={form} />
			<Button
				variant="destructive"
				icon="trash-outline"
				label="Delete scorecard"
				onPress={remove}
			/>
		</InnerPage>
	);
}

export function ScorecardFormScreen({ route, navigation }) {
	const id = route.params?.id;
	const { loaded } = useConnection();
	if (id) {
		return (
			<WithRecord kind="scorecards" id={id}>
				{(scorecard) => <EditForm key={id} scorecard={scorecard} navigation={navigation} />}
			</WithRecord>
		);
	}
	// The form's default dates are the station's, which the first snapshot brings.
	if (loaded) return <AddForm navigation={navigation} />;
	return (
		<InnerPage>
			<Placeholder />
		</InnerPage>
	);
}

const styles = StyleSheet.create({
	figures: { alignItems: "flex-start" },
	half: { flexGrow: 1, flexBasis: "40%" },
	whole: { width: "100%" },
});
