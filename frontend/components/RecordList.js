import { memo, useCallback } from "react";
import { FlatList, View } from "react-native";
import { useClient, useConnection } from "../store/hooks.js";
import { radius, space, themedStyles } from "../theme/index.js";
import { scrollerProps } from "../utils/platform.js";
import { Button } from "./Button.js";
import { EmptyState } from "./EmptyState.js";
import { ErrorState } from "./ErrorState.js";
import { Column } from "./Layout.js";
import { PinnedBar } from "./PinnedBar.js";
import { Placeholder } from "./Placeholder.js";
import { usePullToRefresh } from "./usePullToRefresh.js";

const idOf = (record) => record.id;

// The cells' borders join into one card, which a virtualised list cannot be wrapped in.
const Cell = memo(function Cell({ record, renderRow, isFirst, isLast, plain }) {
	const styles = useStyles();
	const look = plain ? styles.plain : [styles.cell, isFirst && styles.first, isLast && styles.last];
	return <View style={look}>{renderRow(record)}</View>;
});

function NoRows({ loading, error, onRetry, empty }) {
	const connection = useConnection();
	const client = useClient();
	if (error) return <ErrorState error={error} onRetry={onRetry} />;
	if (!connection.loaded && connection.error)
		return <ErrorState onRetry={() => client.refresh()} />;
	if (loading || !connection.loaded) return <Placeholder />;
	return empty ? <EmptyState {...empty} /> : null;
}

export function RecordList({
	data,
	renderRow,
	keyOf = idOf,
	plain,
	header,
	footer,
	empty,
	loading,
	error,
	onRetry,
	onRefresh,
	onLoadOlder,
	loadingOlder,
	add,
	...rest
}) {
	const styles = useStyles();
	const refreshControl = usePullToRefresh(onRefresh);
	const lastIndex = data.length - 1;
	const renderItem = useCallback(
		({ item, index }) => (
			<Cell
				record={item}
				renderRow={renderRow}
				plain={plain}
				isFirst={index === 0}
				isLast={index === lastIndex}
			/>
		),
		[renderRow, plain, lastIndex],
	);

	return (
		<View style={styles.fill}>
			<FlatList
				{...scrollerProps}
				data={data}
				renderItem={renderItem}
				keyExtractor={keyOf}
				initialNumToRender={14}
				windowSize={7}
				refreshControl={refreshControl}
				contentContainerStyle={styles.content}
				ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
				ListEmptyComponent={
					<NoRows loading={loading} error={error} onRetry={onRetry} empty={empty} />
				}
				ListFooterComponent={
					<Column style={styles.footer}>
						{Boolean(error) && data.length > 0 && <ErrorState error={error} onRetry={onRetry} />}
						{onLoadOlder && (
							<Button
								small
								variant="quiet"
								label="Load older"
								busy={loadingOlder}
								onPress={onLoadOlder}
							/>
						)}
						{footer}
					</Column>
				}
				{...rest}
			/>
			{add && (
				<PinnedBar>
					<Button icon="add" {...add} />
				</PinnedBar>
			)}
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	fill: { flex: 1 },
	content: { paddingHorizontal: space.lg, paddingVertical: space.sm },
	header: { marginBottom: space.md },
	footer: { marginTop: space.md },
	plain: { marginBottom: space.md },
	cell: {
		backgroundColor: colors.card,
		borderColor: colors.hairline,
		borderWidth: 1,
		borderTopWidth: 0,
		overflow: "hidden",
	},
	first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
	last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
