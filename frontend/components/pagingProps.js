// RecordList's props for a list that useOlder fills.
export const pagingProps = ({ loading, error, retry, hasMore, loadMore }) => ({
	loading,
	error,
	onRetry: retry,
	onLoadOlder: hasMore ? loadMore : undefined,
	loadingOlder: loading,
});
