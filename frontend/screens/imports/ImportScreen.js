import { Button } from "../../components/Button.js";
import { EmptyState } from "../../components/EmptyState.js";
import { InnerPage } from "../../components/InnerPage.js";
import { Notice } from "../../components/Notice.js";
import { Panel } from "../../components/Panel.js";
import { Placeholder } from "../../components/Placeholder.js";
import { Segmented } from "../../components/Segmented.js";
import { Txt } from "../../components/Txt.js";
import { optionsOf, plural } from "../../utils/words.js";
import { ChosenFile } from "./ChosenFile.js";
import { importKinds } from "./importKinds.js";
import { ImportPreview } from "./ImportPreview.js";
import { ImportReport } from "./ImportReport.js";
import { useImport } from "./useImport.js";
import { WeekQuestion } from "./WeekQuestion.js";

const KIND_OPTIONS = optionsOf(importKinds);

function ColumnGuide({ about }) {
	return (
		<Panel>
			<Txt variant="label" level={2}>
				Columns that a file needs
			</Txt>
			<Txt selectable>{about.needed}</Txt>
			<Txt variant="label" level={2}>
				Columns that it may have
			</Txt>
			<Txt selectable>{about.optional}</Txt>
			<Txt variant="caption">
				CSV or xlsx, up to 5 MB. A blank cell never erases what is stored. {about.promise}
			</Txt>
		</Panel>
	);
}

function ImportOutcome({ title, about, report, navigation }) {
	const saved = plural(report.added.length + report.updated.length, ...about.nouns);
	const left = report.skipped.length + report.rejected.length;
	const open = () => navigation.navigate(about.list);
	return (
		<InnerPage
			title={title}
			width="regular"
			scroll={false}
			footer={<Button label={`Open ${about.list}`} onPress={open} />}
		>
			<ImportReport isDone report={report}>
				<Notice
					tone="green"
					title={`Imported ${saved}`}
					text={left > 0 && `${plural(left, "line")} left out, as listed below.`}
				/>
			</ImportReport>
		</InnerPage>
	);
}

function Importer({ kind, navigation }) {
	const about = importKinds[kind];
	const title = `Import ${about.nouns[1]}`;
	const steps = useImport(kind);
	const { file, busy, error, question, preview, outcome } = steps;
	if (outcome) return <ImportOutcome {...{ title, about, navigation }} report={outcome} />;
	if (preview) return <ImportPreview title={title} nouns={about.nouns} steps={steps} />;

	return (
		<InnerPage title={title} width="regular">
			{file ? (
				<ChosenFile steps={steps} />
			) : (
				<>
					<Segmented
						label="What to import"
						options={KIND_OPTIONS}
						value={kind}
						onChange={(chosen) => navigation.setParams({ kind: chosen })}
					/>
					<EmptyState
						icon="cloud-upload-outline"
						title="Start from a file"
						text={`${about.source} You see every line before anything is saved.`}
						action={{ label: "Choose a file", onPress: steps.choose }}
					/>
				</>
			)}
			{error && (
				<Notice
					tone="red"
					title="Nothing was imported"
					text={error.message}
					action={error.mayRetry && { label: "Try again", onPress: steps.checkAgain }}
				/>
			)}
			{busy && <Placeholder />}
			{question && <WeekQuestion question={question} onAnswer={steps.answerWeek} />}
			{!busy && !question && <ColumnGuide about={about} />}
		</InnerPage>
	);
}

export function ImportScreen({ route, navigation }) {
	const kind = Object.hasOwn(importKinds, route.params?.kind) ? route.params.kind : "employees";
	return <Importer key={kind} kind={kind} navigation={navigation} />;
}
