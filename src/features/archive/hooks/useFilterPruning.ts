import { useEffect } from "react";
import { useArchiveView } from "@/stores/appContext";
import { useCategories, useTags } from "@/stores/archiveQueries";
import { pruneFilter } from "../pruneFilter";

/** Without this, deleting a filtered category or tag would leave the archive looking empty. */
export function useFilterPruning(): void {
	const filter = useArchiveView((view) => view.filter);
	const setFilter = useArchiveView((view) => view.setFilter);
	const categories = useCategories();
	const tags = useTags();

	useEffect(() => {
		const prunedFilter = categories && tags ? pruneFilter(filter, categories, tags) : filter;
		if (prunedFilter !== filter) setFilter(prunedFilter);
	}, [filter, categories, tags, setFilter]);
}
