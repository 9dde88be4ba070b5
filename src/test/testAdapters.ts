import { readFileSync } from "node:fs";
import type { DeviceAdapters } from "@/platform/deviceAdapters";
import type { SharedFile } from "@/platform/system";
import { createWasmSqlConnection } from "../../dev/standIns/wasmSqlConnection";
import { createMemoryFileStorage, type MemoryFileStorage } from "./memoryFileStorage";
import type { NodeRuntime } from "./node/loadRuntime";

export interface TestAdapters extends DeviceAdapters {
	documentFiles: MemoryFileStorage;
	cacheFiles: MemoryFileStorage;
	/** Stands for files outside the app. Pass `externalFiles.getUri(path)` as a picked file. */
	externalFiles: MemoryFileStorage;
	readUri(uri: string): Uint8Array;
	sharedFiles: SharedFile[];
	toastMessages: string[];
	copiedTexts: string[];
}

const EmptyCameraPreview = (): null => null;

/**
 * Real SQLite and Skia with in-memory files. The data outlives `startServices`, so calling it
 * again on the same adapters is a restart. Assign to a property to replace one adapter.
 */
export function createTestAdapters(runtime: NodeRuntime = nodeRuntime): TestAdapters {
	const { graphics, sqlite } = runtime;
	const connection = createWasmSqlConnection(new sqlite.oo1.DB(":memory:"));
	const storedValues = new Map<string, string>();

	function readUri(uri: string): Uint8Array {
		for (const storage of [adapters.documentFiles, adapters.cacheFiles, adapters.externalFiles]) {
			const bytes = storage.files.get(uri.replace(storage.getUri(""), ""));
			if (bytes) return bytes;
		}
		throw new Error(`No file has URI "${uri}"`);
	}

	const adapters: TestAdapters = {
		appVersion: "1.0.0",
		apiUrl: "",
		isHttpAllowed: true,
		graphics,
		readUri,
		sharedFiles: [],
		toastMessages: [],
		copiedTexts: [],
		openSqlConnection: async () => ({ ...connection, close: async () => {} }),
		documentFiles: createMemoryFileStorage("file:///documents/", readUri),
		cacheFiles: createMemoryFileStorage("file:///cache/", readUri),
		externalFiles: createMemoryFileStorage("file:///external/", readUri),
		temporaryFiles: { deleteFile: async () => {} },
		keyValueStorage: {
			getItem: (key) => storedValues.get(key) ?? null,
			setItem: (key, value) => void storedValues.set(key, value),
			removeItem: (key) => void storedValues.delete(key),
		},
		pdfFonts: {
			loadEmbeddedFont: async () =>
				new Uint8Array(readFileSync(require.resolve("dejavu-fonts-ttf/ttf/DejaVuSans.ttf"))),
			loadFallbackFonts: async () => graphics.Skia.TypefaceFontProvider.Make(),
		},
		camera: {
			getPermission: async () => "granted",
			requestPermission: async () => "granted",
			Preview: EmptyCameraPreview,
		},
		photoPicker: { pickPhoto: async () => null },
		photoDecoder: {
			async decodePhoto(uri) {
				const bytes = readUri(uri);
				const image = graphics.Skia.Image.MakeImageFromEncoded(graphics.Skia.Data.fromBytes(bytes));
				if (!image) throw new Error(`File "${uri}" is not an image`);
				const photo = { bytes, width: image.width(), height: image.height() };
				image.dispose();
				return photo;
			},
		},
		textRecognizer: { recognizeText: async () => [] },
		documentPicker: { pickDocument: async () => null },
		shareSheet: {
			async shareFiles(files) {
				adapters.sharedFiles.push(...files);
				return "shared";
			},
		},
		clipboard: { copyText: async (text) => void adapters.copiedTexts.push(text) },
		network: { isOffline: async () => false },
		toast: { showMessage: (message) => void adapters.toastMessages.push(message) },
		haptics: { playEffect: () => {} },
		systemSettings: { openAppSettings: async () => {}, setAppearance: () => {} },
	};
	return adapters;
}
