import { createStore, type StoreApi } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { EnhanceMode } from "@/domain/models";
import type { Appearance, KeyValueStorage } from "@/platform/system";

export interface Settings {
	appearance: Appearance;
	defaultEnhanceMode: EnhanceMode;
	isAiEnabled: boolean;
	/** When the newest backup that this phone has shared or restored was made. */
	lastBackupAt: number | null;
	/** How many entries were in no backup when the reminder was dismissed; 0 after a backup. */
	dismissedReminderCount: number;
}

export interface SettingsState extends Settings {
	updateSettings(changes: Partial<Settings>): void;
	recordBackup(createdAt: number): void;
}

const DEFAULT_SETTINGS: Settings = {
	appearance: "system",
	defaultEnhanceMode: "whiteboard",
	isAiEnabled: false,
	lastBackupAt: null,
	dismissedReminderCount: 0,
};

export function createSettingsStore(storage: KeyValueStorage): StoreApi<SettingsState> {
	return createStore<SettingsState>()(
		persist(
			(set, get) => ({
				...DEFAULT_SETTINGS,
				updateSettings: (changes) => set(changes),
				recordBackup: (createdAt) =>
					set({
						lastBackupAt: Math.max(createdAt, get().lastBackupAt ?? createdAt),
						dismissedReminderCount: 0,
					}),
			}),
			{
				name: "settings",
				storage: createJSONStorage(() => storage),
			},
		),
	);
}
