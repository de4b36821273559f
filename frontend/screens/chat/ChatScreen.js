import { useState } from "react";
import { View } from "react-native";
import { threadIdOf } from "../../../rules/ids.js";
import { IconButton } from "../../components/IconButton.js";
import { Panel } from "../../components/Panel.js";
import { TopPage } from "../../components/TopPage.js";
import { Txt } from "../../components/Txt.js";
import { useViewer } from "../../store/hooks.js";
import { space, themedStyles, useIsWide } from "../../theme/index.js";
import { LinkedThread } from "./LinkedThread.js";
import { NewThreadSheet } from "./NewThreadSheet.js";
import { directParams } from "./openDirect.js";
import { ThreadList } from "./ThreadList.js";
import { useChatNames } from "./useChatNames.js";
import { useLinkedThread } from "./useLinkedThread.js";

function ListBesideThread({ params, onOpen }) {
	const styles = useStyles();
	const link = useLinkedThread(params);
	const { describe } = useChatNames();
	return (
		<View style={styles.panes}>
			<View style={styles.list}>
				<ThreadList currentId={params.threadId} onOpen={onOpen} />
			</View>
			<Panel flush style={styles.thread}>
				{link.thread && (
					<Txt variant="heading" level={2} style={styles.title}>
						{describe(link.thread).title}
					</Txt>
				)}
				<LinkedThread link={link} />
			</Panel>
		</View>
	);
}

export function ChatScreen({ route, navigation }) {
	const viewer = useViewer();
	const isWide = useIsWide();
	const [isChoosing, setIsChoosing] = useState(false);

	function open(params) {
		setIsChoosing(false);
		if (isWide) navigation.setParams({ to: undefined, date: undefined, ...params });
		else navigation.navigate("Thread", params);
	}

	const actions = (
		<>
			<IconButton icon="search" label="Search" onPress={() => navigation.navigate("ChatSearch")} />
			<IconButton icon="create-outline" label="New message" onPress={() => setIsChoosing(true)} />
		</>
	);
	const channel = { threadId: threadIdOf(viewer?.orgId, { kind: "org" }) };
	return (
		<TopPage title="Chat" scroll={false} width="full" action={actions}>
			{isWide ? (
				<ListBesideThread params={route.params?.threadId ? route.params : channel} onOpen={open} />
			) : (
				<ThreadList onOpen={open} />
			)}
			{isChoosing && (
				<NewThreadSheet
					onChoose={(userId) => open(directParams(viewer, userId))}
					onClose={() => setIsChoosing(false)}
				/>
			)}
		</TopPage>
	);
}

const useStyles = themedStyles((colors) => ({
	panes: { flex: 1, flexDirection: "row" },
	list: { width: "38%", minWidth: 300, maxWidth: 400 },
	thread: { flex: 1, marginTop: space.sm, marginRight: space.lg, marginBottom: space.lg },
	title: { padding: space.lg, borderBottomWidth: 1, borderColor: colors.hairline },
}));
