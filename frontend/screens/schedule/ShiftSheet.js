import { StyleSheet, View } from "react-native";
import { shallowEqual, useSelector } from "react-redux";
import { ANSWERS } from "../../../rules/rollCall.js";
import { Button } from "../../components/Button.js";
import { Notice } from "../../components/Notice.js";
import { Sheet } from "../../components/Sheet.js";
import { useRecord } from "../../store/hooks.js";
import { space } from "../../theme/index.js";
import { longDate } from "../../utils/dates.js";
import { cellContents } from "./scheduleWrites.js";
import { ShiftChoice } from "./ShiftChoice.js";

// What a manager should read before changing a cell, or null.
export function cautionFor(person, { rollCall, van }) {
	if (person.status === "terminated")
		return "No longer works here, so the shift can only be cleared.";
	const cautions = [
		person.status === "onLeave" && `${person.fullName} is on leave.`,
		ANSWERS.includes(rollCall?.status) &&
			`Already ${rollCall.status}. A different start time asks them again.`,
		van && `Clearing the shift frees ${van.name}.`,
	];
	return cautions.filter(Boolean).join(" ") || null;
}

// `onChoose` gets a shift type, or null to clear.
export function ShiftSheet({ cell, types, onChoose, onClose }) {
	const person = useRecord("employees", cell.employeeId);
	const contents = useSelector((state) => cellContents(state, cell), shallowEqual);
	if (!person) return null;
	const { shift } = contents;
	const caution = cautionFor(person, contents);
	return (
		<Sheet
			title={person.fullName}
			caption={longDate(cell.date)}
			onClose={onClose}
			footer={
				shift && (
					<Button small label="Clear shift" variant="destructive" onPress={() => onChoose(null)} />
				)
			}
		>
			{caution && <Notice tone="amber" text={caution} />}
			{person.status !== "terminated" && (
				<View style={styles.choices}>
					{types.map((type) => (
						<ShiftChoice
							key={type.id}
							type={type}
							current={type.id === shift?.shiftTypeId}
							onPress={() => onChoose(type)}
						/>
					))}
				</View>
			)}
		</Sheet>
	);
}

const styles = StyleSheet.create({ choices: { gap: space.sm } });
