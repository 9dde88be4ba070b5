import { type ReactElement, useEffect, useState } from "react";
import { RestoreFlow } from "@/components/backup/RestoreFlow";
import { Screen } from "@/components/ui/Screen";
import { useArchiveView } from "@/stores/appContext";
import { useEntryCount } from "@/stores/archiveQueries";
import { ArchiveGrid } from "./components/ArchiveGrid";
import { ArchiveHeader } from "./components/ArchiveHeader";
import { EmptyArchive } from "./components/EmptyArchive";
import { SearchResults } from "./components/SearchResults";
import { useFilterPruning } from "./hooks/useFilterPruning";
import { SelectionBar } from "./selection/SelectionBar";
import { SelectionHeader } from "./selection/SelectionHeader";

export function ArchiveScreen(): ReactElement {
	const isEmpty = useEntryCount() === 0;
	const selectedIds = useArchiveView((view) => view.selectedIds);
	const showGrid = useArchiveView((view) => view.showGrid);
	const [isRestoring, setIsRestoring] = useState(false);
	useFilterPruning();

	// The empty archive has no control that closes a search, and an open search hides the tab bar.
	useEffect(() => {
		if (isEmpty) showGrid();
	}, [isEmpty, showGrid]);

	return (
		<Screen>
			{isEmpty ? (
				<EmptyArchive onRestore={() => setIsRestoring(true)} />
			) : (
				<>
					{selectedIds ? <SelectionHeader selectedIds={selectedIds} /> : <ArchiveHeader />}
					<ArchiveContent />
					{selectedIds && <SelectionBar selectedIds={selectedIds} />}
				</>
			)}
			{isRestoring && <RestoreFlow onClose={() => setIsRestoring(false)} />}
		</Screen>
	);
}

function ArchiveContent(): ReactElement {
	const isSearching = useArchiveView((view) => view.searchText !== null);
	const monthKey = useArchiveView((view) => view.monthCursor?.recencyKey);
	return isSearching ? <SearchResults /> : <ArchiveGrid key={monthKey} />;
}
