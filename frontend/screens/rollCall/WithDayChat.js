import { memo, useState } from "react";
import { View } from "react-native";
import { threadIdOf } from "../../../rules/ids.js";
import { CountBadge } from "../../components/CountBadge.js";
import { Icon } from "../../components/Icon.js";
import { ListRow } from "../../components/ListRow.js";
import { Panel } from "../../components/Panel.js";
import { Txt } from "../../components/Txt.js";
import { useViewer } from "../../store/hooks.js";
import { space, themedStyles } from "../../theme/index.js";
import { shortDate } from "../../utils/dates.js";
import { ChatPanel } from "../chat/ChatPanel.js";
import { useUnreadCount } from "../chat/useUnread.js";
import { SidePane } from "../dayBoard/SidePane.js";

const titleOf = (date) => `Chat for ${shortDate(date)}`;

const threadOf = (date) => ({ kind: "rollCall", date });

const ChatBeside = memo(function ChatBeside({ date }) {
	const styles = useStyles();
	return (
		<Panel flush style={styles.fill}>
			<Txt variant="strong" level={2} style={styles.heading}>
				{titleOf(date)}
			</Txt>
			<ChatPanel thread={threadOf(date)} />
		</Panel>
	);
});

// Docked under the list: at the end of ninety rows no one would find it.
const ChatBelow = memo(function ChatBelow({ date }) {
	const styles = useStyles();
	const [isOpen, setIsOpen] = useState(false);
	const unread = useUnreadCount(threadIdOf(useViewer()?.orgId, threadOf(date)));
	return (
		<View style={[styles.dock, isOpen && styles.open]}>
			<ListRow
				leading={<Icon name="chatbubbles-outline" tone="blue" />}
				title={titleOf(date)}
				label={titleOf(date) + (unread > 0 ? `, ${unread} unread` : "")}
				trailing={
					<>
						<CountBadge count={unread} />
						<Icon name={isOpen ? "chevron-down" : "chevron-up"} />
					</>
				}
				aria-expanded={isOpen}
				onPress={() => setIsOpen(!isOpen)}
			/>
			{isOpen && <ChatPanel thread={threadOf(date)} />}
		</View>
	);
});

export function WithDayChat({ date, children }) {
	return (
		<SidePane width={360} beside={<ChatBeside date={date} />} below={<ChatBelow date={date} />}>
			{children}
		</SidePane>
	);
}

const useStyles = themedStyles((colors) => ({
	fill: { flex: 1 },
	heading: {
		paddingHorizontal: space.lg,
		paddingVertical: space.md,
		borderBottomWidth: 1,
		borderColor: colors.hairline,
	},
	dock: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
	open: { flex: 3 },
}));
