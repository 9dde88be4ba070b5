import { StorageFullError } from "@/domain/errors";
import { createTestAdapters } from "@/test/testAdapters";
import { createAppEnvironment } from "./appContext";

describe("when the key-value store is full", () => {
	function createFullEnvironment() {
		const adapters = createTestAdapters();
		const reportError = jest.fn();
		adapters.keyValueStorage.setItem = () => {
			throw new Error("Failed to set value");
		};
		return { ...createAppEnvironment(adapters, reportError), reportError };
	}

	it("an opened entry is still recorded", () => {
		const { recentsStore } = createFullEnvironment();
		recentsStore.getState().recordOpenedEntry("entry");
		expect(recentsStore.getState().entryIds).toEqual(["entry"]);
	});

	it("a changed setting applies", () => {
		const { settingsStore } = createFullEnvironment();
		settingsStore.getState().updateSettings({ appearance: "dark" });
		expect(settingsStore.getState().appearance).toBe("dark");
	});

	it("a setting that was not stored is reported", () => {
		const { settingsStore, reportError } = createFullEnvironment();
		settingsStore.getState().updateSettings({ appearance: "dark" });
		expect(reportError).toHaveBeenCalledWith(expect.any(StorageFullError));
	});
});
