import { useState } from "react";
import { TextInput, View } from "react-native";
import { MESSAGE_LENGTH } from "../../../rules/schemas/chat.js";
import { IconButton } from "../../components/IconButton.js";
import { useFieldStyles } from "../../components/Input.js";
import { Column, Row } from "../../components/Layout.js";
import { Txt } from "../../components/Txt.js";
import { space, themedStyles, TOUCH_TARGET, usePalette } from "../../theme/index.js";
import { isWeb } from "../../utils/platform.js";
import { plural } from "../../utils/words.js";
import { useDraft } from "./useDraft.js";

export function Composer({ threadId, onSend }) {
	const styles = useStyles();
	const field = useFieldStyles();
	const colors = usePalette();
	const [draft, setDraft] = useDraft(threadId);
	const [focused, setFocused] = useState(false);
	const text = draft.trim();
	const excess = text.length - MESSAGE_LENGTH;
	const canSend = text.length > 0 && excess <= 0;

	function send() {
		if (!canSend) return;
		onSend({ text });
		setDraft("");
	}

	function sendOnEnter(event) {
		const { key, shiftKey, isComposing } = event.nativeEvent;
		if (key !== "Enter" || shiftKey || isComposing) return;
		event.preventDefault();
		send();
	}

	return (
		<Column gap="sm" style={styles.bar}>
			{excess > 0 && (
				<Txt role="alert" variant="caption" tone="red">
					{`A message holds ${plural(MESSAGE_LENGTH, "character")}. Remove ${plural(excess, "character")}.`}
				</Txt>
			)}
			<Row style={styles.controls}>
				<View
					style={[field.box, styles.box, focused && field.focused, excess > 0 && field.invalid]}
				>
					<TextInput
						multiline
						aria-label="Message"
						aria-invalid={excess > 0}
						placeholder="Message"
						placeholderTextColor={colors.quiet}
						value={draft}
						onChangeText={setDraft}
						onFocus={() => setFocused(true)}
						onBlur={() => setFocused(false)}
						style={[field.input, styles.input]}
						{...(isWeb && { rows: 1, enterKeyHint: "send", onKeyPress: sendOnEnter })}
					/>
				</View>
				<IconButton
					icon="arrow-up"
					label="Send"
					variant="filled"
					disabled={!canSend}
					onPress={send}
				/>
			</Row>
		</Column>
	);
}

const useStyles = themedStyles((colors) => ({
	bar: {
		paddingHorizontal: space.md,
		paddingVertical: space.sm,
		borderTopWidth: 1,
		borderColor: colors.hairline,
	},
	controls: { alignItems: "flex-end" },
	box: { flex: 1, minHeight: TOUCH_TARGET },
	// A phone's text box grows with its text by itself; a browser's must be told to.
	input: { maxHeight: 132, paddingVertical: 11, ...(isWeb && { fieldSizing: "content" }) },
}));
