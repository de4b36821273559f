import { useCallback, useEffect, useState } from "react";
import { useSelector } from "react-redux";
import { withinReach } from "../../rules/reach.js";
import { useClient } from "./hooks.js";
import { selectMirrored } from "./selectors.js";

// Whether the snapshot holds the rows of `kind` for a date, so that no request is needed.
export const useIsHeld = (kind, date) =>
	useSelector((state) => {
		const { reach } = selectMirrored(state, kind);
		return !reach || withinReach({ [reach.field]: date }, reach);
	});

// Reads records that are beyond the snapshot into the mirror, where the usual hooks find them.
// It reads the first page, or every page with `all`, and again after each snapshot.
// `path` may be a list or one record. Gives { loading, error, isMissing, hasMore, loadMore, retry }.
export function useOlder(kind, path, query, { enabled = true, all = false } = {}) {
	const client = useClient();
	const snapshots = useSelector((state) => state.connection.snapshots);
	const live = useSelector((state) => state.connection.live);
	const asked = JSON.stringify([kind, path, query]);
	const [wanted, setWanted] = useState({ asked, pages: 1, tries: 0 });
	const pages = all ? Infinity : wanted.asked === asked ? wanted.pages : 1;
	const series = [asked, snapshots, live, wanted.tries].join();
	const [progress, setProgress] = useState({});
	const current = progress.series === series ? progress : { pages: 0, hasMore: true };
	const loading = enabled && !current.error && current.hasMore && current.pages < pages;

	useEffect(() => {
		if (!loading) return undefined;
		let isCurrent = true;
		const [olderKind, olderPath, olderQuery] = JSON.parse(asked);
		const read = { series, pages: current.pages, after: current.after, hasMore: true };
		client.loadOlder(olderKind, olderPath, { ...olderQuery, after: read.after }).then(
			({ next }) =>
				isCurrent && setProgress({ series, pages: read.pages + 1, after: next, hasMore: !!next }),
			({ message, status }) => isCurrent && setProgress({ ...read, error: message, status }),
		);
		return () => {
			isCurrent = false;
		};
	}, [client, loading, asked, series, current.pages, current.after]);

	const loadMore = useCallback(
		() => setWanted((was) => ({ ...was, asked, pages: current.pages + 1 })),
		[asked, current.pages],
	);
	const retry = useCallback(() => setWanted((was) => ({ ...was, tries: was.tries + 1 })), []);

	const hasMore = enabled && current.pages > 0 && current.hasMore;
	// 400 is the answer to an id that no record could have.
	const isMissing = current.status === 400 || current.status === 404;
	return { loading, error: current.error ?? null, isMissing, hasMore, loadMore, retry };
}
