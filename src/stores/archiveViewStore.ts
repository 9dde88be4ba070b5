import { createStore, type StoreApi } from "zustand";
import {
	type ArchiveFilter,
	type ArchiveQuery,
	EMPTY_FILTER,
	type GridCursor,
} from "@/domain/archiveQuery";

/** What the Archive tab shows. It outlives the screens pushed above that tab. */
export interface ArchiveViewState {
	/** Null while the search field is closed. */
	searchText: string | null;
	filter: ArchiveFilter;
	/** Where the grid starts after a jump to a month; null for the newest entry. */
	monthCursor: GridCursor | null;
	/** Null outside selection mode. */
	selectedIds: ReadonlySet<string> | null;
	getQuery(): ArchiveQuery;
	setSearchText(searchText: string | null): void;
	setFilter(filter: ArchiveFilter): void;
	setMonthCursor(monthCursor: GridCursor | null): void;
	/** Shows the top of the grid under `filter` alone, closing the search and the selection. */
	showGrid(filter?: Partial<ArchiveFilter>): void;
	setSelection(entryIds: Iterable<string> | null): void;
	/** Starts selection mode if needed. */
	toggleSelection(entryId: string): void;
}

export function createArchiveViewStore(): StoreApi<ArchiveViewState> {
	return createStore<ArchiveViewState>()((set, get) => ({
		searchText: null,
		filter: EMPTY_FILTER,
		monthCursor: null,
		selectedIds: null,
		getQuery: () => ({ text: get().searchText ?? "", filter: get().filter }),
		setSearchText: (searchText) => set({ searchText }),
		setFilter: (filter) => set({ filter, monthCursor: null }),
		setMonthCursor: (monthCursor) => set({ monthCursor }),
		showGrid: (filter) =>
			set({
				filter: { ...EMPTY_FILTER, ...filter },
				monthCursor: null,
				searchText: null,
				selectedIds: null,
			}),
		setSelection: (entryIds) => set({ selectedIds: entryIds && new Set(entryIds) }),
		toggleSelection(entryId) {
			const selectedIds = new Set(get().selectedIds);
			if (!selectedIds.delete(entryId)) selectedIds.add(entryId);
			set({ selectedIds });
		},
	}));
}
