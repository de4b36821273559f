import { StyleSheet } from "react-native";
import { Button } from "../../components/Button.js";
import { Column, Row } from "../../components/Layout.js";
import { Sheet } from "../../components/Sheet.js";
import { Txt } from "../../components/Txt.js";
import { printPage } from "../../services/device/printPage";
import { copyText, shareText } from "../../services/device/shareText.js";
import { LocalOnlyNotice, useHandOff } from "./HandOff.js";
import { QrCode } from "./QrCode.js";
import { slipMessage, slipSheet } from "./slips.js";
import { useSlips } from "./useSlips.js";

const TITLES = { invite: "Invite", reset: "Reset code" };

// `issued` is the server's answer: { employeeId, email, code, expiresAt }.
export function CodeSheet({ purpose, issued, onClose }) {
	const { slips, isLocalOnly } = useSlips(purpose, [issued]);
	const [slip] = slips;
	const { attempt, notice } = useHandOff();
	const action = (label, icon, work, done) => (
		<Button
			small
			variant="outlined"
			{...{ label, icon }}
			style={styles.action}
			onPress={() => attempt(work, done)}
		/>
	);

	return (
		<Sheet
			title={`${TITLES[purpose]} for ${slip.fullName}`}
			caption={slip.email}
			onClose={onClose}
			footer={
				<>
					{notice}
					<Button label="Done" onPress={onClose} />
				</>
			}
		>
			<Column gap="sm">
				<QrCode text={slip.link} label="QR code of the link" />
				<Txt variant="title" center selectable>
					{slip.code}
				</Txt>
				<Txt variant="caption" center>
					Shown only now. It works once, until {slip.expires}.
				</Txt>
			</Column>
			<Row wrap>
				{action("Copy code", "copy-outline", () => copyText(slip.code), "Code copied.")}
				{action("Copy link", "link-outline", () => copyText(slip.link), "Link copied.")}
				{action("Share", "share-outline", () => shareText(slipMessage(slip)))}
				{action("Print slip", "print-outline", () => printPage(slipSheet(slips)))}
			</Row>
			{isLocalOnly && <LocalOnlyNotice />}
		</Sheet>
	);
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexBasis: "40%" } });
