import { useEffect, useState } from "react";
import {
	Animated,
	KeyboardAvoidingView,
	Pressable,
	ScrollView,
	StyleSheet,
	View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, space, themedStyles, useIsWide } from "../theme/index.js";
import { isWeb, scrollerProps } from "../utils/platform.js";
import { IconButton } from "./IconButton.js";
import { Layer } from "./Layer";
import { Column, Row } from "./Layout.js";
import { ToastOutlet } from "./ToastOutlet.js";
import { Txt } from "./Txt.js";

export function SheetFrame({ title, caption, onClose, scroll = true, footer, overlay, children }) {
	const styles = useStyles();
	const isWide = useIsWide();
	const insets = useSafeAreaInsets();
	const [translateY] = useState(() => new Animated.Value(isWide ? space.md : 160));

	useEffect(() => {
		Animated.timing(translateY, { toValue: 0, duration: 160, useNativeDriver: !isWeb }).start();
	}, [translateY]);

	return (
		<Layer transparent aria-label={title} onRequestClose={onClose}>
			<KeyboardAvoidingView
				behavior="padding"
				style={[styles.stage, isWide && styles.stageWide, { paddingTop: insets.top + space.xl }]}
			>
				<Animated.View
					style={[
						styles.sheet,
						isWide && styles.sheetWide,
						!scroll && styles.tall,
						{ paddingBottom: insets.bottom + space.sm, transform: [{ translateY }] },
					]}
				>
					{!isWide && <View style={styles.grabBar} />}
					<Row style={styles.header}>
						<Column grow gap="xxs">
							<Txt variant="heading" level={2}>
								{title}
							</Txt>
							{Boolean(caption) && <Txt variant="caption">{caption}</Txt>}
						</Column>
						<IconButton icon="close" label="Close" variant="quiet" onPress={onClose} />
					</Row>
					{scroll ? (
						<ScrollView {...scrollerProps} contentContainerStyle={styles.content}>
							{children}
						</ScrollView>
					) : (
						<Column grow>{children}</Column>
					)}
					{footer && (
						<Column gap="sm" style={styles.footer}>
							{footer}
						</Column>
					)}
				</Animated.View>
				<Pressable
					aria-hidden
					tabIndex={-1}
					onPress={() => onClose()}
					style={StyleSheet.absoluteFill}
				/>
			</KeyboardAvoidingView>
			<ToastOutlet />
			{overlay}
		</Layer>
	);
}

const useStyles = themedStyles((colors) => ({
	stage: {
		flex: 1,
		justifyContent: "flex-end",
		alignItems: "center",
		backgroundColor: colors.scrim,
	},
	stageWide: { justifyContent: "center" },
	sheet: {
		zIndex: 1,
		flexShrink: 1,
		width: "100%",
		maxWidth: 560,
		borderTopLeftRadius: radius.sheet,
		borderTopRightRadius: radius.sheet,
		borderWidth: 1,
		borderColor: colors.hairline,
		backgroundColor: colors.card,
		overflow: "hidden",
	},
	sheetWide: { maxWidth: 500, maxHeight: "90%", borderRadius: radius.sheet },
	tall: { height: 680 },
	grabBar: {
		alignSelf: "center",
		width: 36,
		height: 4,
		marginTop: space.sm,
		borderRadius: radius.pill,
		backgroundColor: colors.outline,
	},
	header: { paddingLeft: space.xl, paddingRight: space.sm, paddingVertical: space.sm },
	content: {
		gap: space.lg,
		paddingHorizontal: space.xl,
		paddingTop: space.xs,
		paddingBottom: space.md,
	},
	footer: { paddingHorizontal: space.xl, paddingTop: space.sm, paddingBottom: space.md },
}));
