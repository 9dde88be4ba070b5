import { createStore, type StoreApi } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { cleanSingleLineText, createNameKey } from "@/domain/text/names";
import type { KeyValueStorage } from "@/platform/system";

const MAX_RECENT_COUNT = 6;

/** Both lists are newest first. */
export interface RecentsState {
	searchTexts: string[];
	entryIds: string[];
	recordSearch(text: string): void;
	recordOpenedEntry(entryId: string): void;
	clearSearches(): void;
}

function prependUnique(values: string[], newValue: string): string[] {
	const otherValues = values.filter((value) => createNameKey(value) !== createNameKey(newValue));
	return [newValue, ...otherValues].slice(0, MAX_RECENT_COUNT);
}

export function createRecentsStore(storage: KeyValueStorage): StoreApi<RecentsState> {
	return createStore<RecentsState>()(
		persist(
			(set, get) => ({
				searchTexts: [],
				entryIds: [],
				recordSearch(typedText) {
					const text = cleanSingleLineText(typedText);
					if (text) set({ searchTexts: prependUnique(get().searchTexts, text) });
				},
				recordOpenedEntry: (entryId) => set({ entryIds: prependUnique(get().entryIds, entryId) }),
				clearSearches: () => set({ searchTexts: [] }),
			}),
			{ name: "recents", storage: createJSONStorage(() => storage) },
		),
	);
}
