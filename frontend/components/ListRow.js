import { View } from "react-native";
import { space, themedStyles } from "../theme/index.js";
import { Avatar } from "./Avatar.js";
import { Icon } from "./Icon.js";
import { IconTile } from "./IconTile.js";
import { SyncMark } from "./SyncMark.js";
import { Touchable } from "./Touchable.js";
import { Txt } from "./Txt.js";

export function ListRow({
	title,
	caption,
	icon,
	tone,
	avatar,
	leading,
	trailing,
	actions,
	row,
	chevron,
	highlighted,
	onPress,
	children,
	...rest
}) {
	const styles = useStyles();
	const Body = onPress ? Touchable : View;
	return (
		<View style={[styles.row, highlighted && styles.highlighted]}>
			<Body style={styles.body} {...(onPress && { onPress: () => onPress() })} {...rest}>
				{leading}
				{avatar !== undefined && <Avatar name={avatar} />}
				{icon && <IconTile icon={icon} tone={tone} />}
				<View style={styles.words}>
					<Txt variant="strong" numberOfLines={2}>
						{title}
					</Txt>
					{Boolean(caption) && (
						<Txt variant="caption" numberOfLines={2}>
							{caption}
						</Txt>
					)}
					{children}
				</View>
				{row && <SyncMark row={row} compact />}
				{trailing}
				{chevron && <Icon name="chevron-forward" size={16} />}
			</Body>
			{actions && <View style={styles.actions}>{actions}</View>}
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	row: { flexDirection: "row", alignItems: "center" },
	highlighted: { backgroundColor: colors.inset, boxShadow: `inset 3px 0 0 ${colors.fill}` },
	body: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: space.md,
		minHeight: 58,
		paddingHorizontal: space.lg,
		paddingVertical: space.sm,
	},
	words: { flex: 1 },
	actions: { flexDirection: "row", alignItems: "center", gap: space.xs, paddingRight: space.sm },
}));
