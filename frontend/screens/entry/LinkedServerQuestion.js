import { Button } from "../../components/Button.js";
import { Notice } from "../../components/Notice.js";
import { Panel } from "../../components/Panel.js";
import { Txt } from "../../components/Txt.js";
import { useClient, useSession } from "../../store/hooks.js";

// Anyone can make a link, so its server hears nothing from this phone until the user agrees.
export function LinkedServerQuestion({ origin, fault, onDecline }) {
	const client = useClient();
	const { server } = useSession();
	return (
		<Panel>
			{fault ? (
				<Notice tone="red" title="This link cannot be used" text={fault} />
			) : (
				<>
					<Txt variant="heading" level={2}>
						Connect to {origin}?
					</Txt>
					<Txt tone="quiet">
						{server ? `This link is for a different server from ${server}. ` : ""}
						Continue only if it came from your owner or manager.
					</Txt>
					<Button label="Connect" onPress={() => client.chooseServer(origin)} />
				</>
			)}
			<Button variant="outlined" label="Ignore the link" onPress={onDecline} />
		</Panel>
	);
}
