import { useContext } from "react";
import { Avatar } from "../../components/Avatar.js";
import { CountBadge } from "../../components/CountBadge.js";
import { Column, Row } from "../../components/Layout.js";
import { ListRow } from "../../components/ListRow.js";
import { Panel } from "../../components/Panel.js";
import { Section } from "../../components/Section.js";
import { StatusChip } from "../../components/StatusChip.js";
import { TopPage } from "../../components/TopPage.js";
import { Txt } from "../../components/Txt.js";
import { MenuContext } from "../../navigation/MenuContext.js";
import { useMenuBadge } from "../../navigation/MenuLink.js";
import { groupEntries } from "../../navigation/screenPlan.js";
import { useOrganisation, useRecord, useViewer } from "../../store/hooks.js";
import { roleLabels } from "../../utils/words.js";

const GROUP_TONES = { Fleet: "amber", Performance: "violet", People: "green", Account: "neutral" };

function HubRow({ screen, navigation }) {
	const { label, icon, group } = screen.menu;
	return (
		<ListRow
			chevron
			title={label}
			icon={`${icon}-outline`}
			tone={GROUP_TONES[group]}
			trailing={<CountBadge count={useMenuBadge(screen)} />}
			onPress={() => navigation.navigate(screen.name)}
		/>
	);
}

export function MoreScreen({ navigation }) {
	const { hub } = useContext(MenuContext);
	const viewer = useViewer();
	const organisation = useOrganisation();
	const name = useRecord("employees", viewer?.employeeId)?.fullName ?? viewer?.email;

	return (
		<TopPage title="More" caption={organisation?.name} width="narrow">
			<Panel>
				<Row gap="lg">
					<Avatar name={name} size={60} />
					<Column grow gap="xs">
						<Txt variant="heading">{name}</Txt>
						<Row>
							<StatusChip tone="blue" label={roleLabels[viewer?.role]} />
						</Row>
					</Column>
				</Row>
			</Panel>
			{groupEntries(hub).map(({ title, screens }) => (
				<Section key={title} title={title}>
					{screens.map((screen) => (
						<HubRow key={screen.name} screen={screen} navigation={navigation} />
					))}
				</Section>
			))}
		</TopPage>
	);
}
