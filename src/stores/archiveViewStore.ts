import { createStore, type StoreApi } from "zustand";
import { type ArchiveFilter, EMPTY_FILTER } from "@/domain/archiveQuery";

/** What the Archive tab shows. It outlives the screens pushed above that tab. */
export interface ArchiveViewState {
	/** Null while the search field is closed. */
	searchText: string | null;
	filter: ArchiveFilter;
	/** Null outside selection mode. */
	selectedIds: ReadonlySet<string> | null;
	setSearchText(searchText: string | null): void;
	setFilter(filter: ArchiveFilter): void;
	/** Shows the grid under `filter` alone, closing the search and the selection. */
	showGrid(filter?: Partial<ArchiveFilter>): void;
	setSelection(entryIds: Iterable<string> | null): void;
	/** Starts selection mode if needed. */
	toggleSelection(entryId: string): void;
}

export function createArchiveViewStore(): StoreApi<ArchiveViewState> {
	return createStore<ArchiveViewState>()((set, get) => ({
		searchText: null,
		filter: EMPTY_FILTER,
		selectedIds: null,
		setSearchText: (searchText) => set({ searchText }),
		setFilter: (filter) => set({ filter }),
		showGrid: (filter) =>
			set({ filter: { ...EMPTY_FILTER, ...filter }, searchText: null, selectedIds: null }),
		setSelection: (entryIds) => set({ selectedIds: entryIds && new Set(entryIds) }),
		toggleSelection(entryId) {
			const selectedIds = new Set(get().selectedIds);
			if (!selectedIds.delete(entryId)) selectedIds.add(entryId);
			set({ selectedIds });
		},
	}));
}
