import { type Context, createContext, use } from "react";
import { type StoreApi, useStore } from "zustand";
import type { DeviceAdapters } from "@/platform/deviceAdapters";
import { catchWriteErrors } from "@/services/files/catchWriteErrors";
import type { Services } from "@/services/startServices";
import { type ArchiveViewState, createArchiveViewStore } from "./archiveViewStore";
import { createRecentsStore, type RecentsState } from "./recentsStore";
import { createSettingsStore, type SettingsState } from "./settingsStore";

/** What exists before the database opens, so that the start-up screens can use it too. */
export interface AppEnvironment {
	adapters: DeviceAdapters;
	settingsStore: StoreApi<SettingsState>;
	recentsStore: StoreApi<RecentsState>;
	archiveViewStore: StoreApi<ArchiveViewState>;
}

export const AppEnvironmentContext = createContext<AppEnvironment | null>(null);
export const ServicesContext = createContext<Services | null>(null);

/** `reportError` receives the failure to store a setting, which then applies until the app closes. */
export function createAppEnvironment(
	adapters: DeviceAdapters,
	reportError: (error: Error) => void,
): AppEnvironment {
	return {
		adapters,
		settingsStore: createSettingsStore(catchWriteErrors(adapters.keyValueStorage, reportError)),
		recentsStore: createRecentsStore(catchWriteErrors(adapters.keyValueStorage)),
		archiveViewStore: createArchiveViewStore(),
	};
}

function useRequiredContext<Value>(context: Context<Value | null>): Value {
	const value = use(context);
	if (!value) throw new Error("Context value is null: the component is rendered outside <App>");
	return value;
}

export function useServices(): Services {
	return useRequiredContext(ServicesContext);
}

export function useAdapters(): DeviceAdapters {
	return useRequiredContext(AppEnvironmentContext).adapters;
}

/** For work that outlives its screen and must read the settings as they are then. */
export function useSettingsStore(): StoreApi<SettingsState> {
	return useRequiredContext(AppEnvironmentContext).settingsStore;
}

export function useSettings<Value>(select: (state: SettingsState) => Value): Value {
	return useStore(useSettingsStore(), select);
}

export function useRecents<Value>(select: (state: RecentsState) => Value): Value {
	return useStore(useRequiredContext(AppEnvironmentContext).recentsStore, select);
}

export function useArchiveView<Value>(select: (state: ArchiveViewState) => Value): Value {
	return useStore(useRequiredContext(AppEnvironmentContext).archiveViewStore, select);
}
