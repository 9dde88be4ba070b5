import { createStore, type StoreApi } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { EnhanceMode } from "@/domain/models";
import type { Appearance, KeyValueStorage } from "@/platform/system";

export interface Settings {
	appearance: Appearance;
	defaultEnhanceMode: EnhanceMode;
	isAiEnabled: boolean;
}

export interface SettingsState extends Settings {
	updateSettings(changes: Partial<Settings>): void;
}

const DEFAULT_SETTINGS: Settings = {
	appearance: "system",
	defaultEnhanceMode: "whiteboard",
	isAiEnabled: false,
};

export function createSettingsStore(storage: KeyValueStorage): StoreApi<SettingsState> {
	return createStore<SettingsState>()(
		persist((set) => ({ ...DEFAULT_SETTINGS, updateSettings: (changes) => set(changes) }), {
			name: "settings",
			storage: createJSONStorage(() => storage),
		}),
	);
}
