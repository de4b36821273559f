import { useState } from "react";
import { instantOf, toTimestamp } from "../../../rules/dates.js";
import { Button } from "../../components/Button.js";
import { FieldFrame } from "../../components/form/FieldFrame.js";
import { InnerPage } from "../../components/InnerPage.js";
import { MomentPicker } from "../../components/MomentPicker";
import { Notice } from "../../components/Notice.js";
import { Txt } from "../../components/Txt.js";
import { useConfirm } from "../../context/ConfirmContext.js";
import { useOrganisation, useToday } from "../../store/hooks.js";
import { fullDate } from "../../utils/dates.js";
import { plural } from "../../utils/words.js";
import { ChosenFile } from "./ChosenFile.js";
import { ImportReport } from "./ImportReport.js";

const weeksText = (weeks) =>
	weeks.length === 1
		? `the week of ${fullDate(weeks[0])}`
		: `${weeks.length} weeks from ${fullDate(weeks[0])} to ${fullDate(weeks.at(-1))}`;

export function ImportPreview({ title, nouns, steps }) {
	const confirm = useConfirm();
	const today = useToday();
	const { timeZone } = useOrganisation();
	const [publishedOn, setPublishedOn] = useState(today);
	const { preview, busy, error } = steps;
	const { weeks = [], existingWeeks = [] } = preview;
	const changing = preview.added.length + preview.updated.length;
	const overwrite = existingWeeks.length > 0;
	const hasNewWeek = weeks.length > existingWeeks.length;
	const isBadDay =
		!publishedOn || publishedOn > today || (publishedOn < weeks[0] && publishedOn !== today);

	async function commit() {
		const question = overwrite && {
			title: `Overwrite ${weeksText(existingWeeks)}?`,
			text: `${plural(preview.updated.length, "stored scorecard")} will take the file's figures. Disputes and their deadlines stay.`,
			confirmLabel: "Overwrite",
			destructive: true,
		};
		if (question && !(await confirm(question))) return;
		const publishedAt =
			publishedOn !== today && toTimestamp(instantOf(publishedOn, "12:00", timeZone));
		await steps.commit({ overwrite, publishedAt });
	}

	const footer = (
		<>
			{error && <Notice tone="red" text={error.message} />}
			<Button
				label={changing > 0 ? `Import ${plural(changing, ...nouns)}` : "Nothing to import"}
				disabled={changing === 0 || isBadDay}
				busy={busy}
				onPress={commit}
			/>
		</>
	);
	return (
		<InnerPage title={title} width="regular" scroll={false} footer={footer}>
			<ImportReport report={preview}>
				<ChosenFile steps={steps}>
					<Txt variant="caption">
						Nothing is saved yet. Columns read: {Object.values(preview.columns).join(", ")}.
					</Txt>
					{weeks.length > 0 && <Txt variant="strong">For {weeksText(weeks)}</Txt>}
					{hasNewWeek && (
						<FieldFrame
							label="Published on"
							hint="Disputes close 10 days after this."
							error={isBadDay && "Choose a day from the week's start to today"}
						>
							<MomentPicker
								mode="date"
								label="Published on"
								value={publishedOn}
								max={today}
								invalid={isBadDay}
								onChange={setPublishedOn}
							/>
						</FieldFrame>
					)}
				</ChosenFile>
				{overwrite && (
					<Notice
						tone="amber"
						text={`Scorecards are already stored for ${weeksText(existingWeeks)}. Importing overwrites their figures.`}
					/>
				)}
			</ImportReport>
		</InnerPage>
	);
}
