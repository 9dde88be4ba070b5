import * as graphics from "@shopify/react-native-skia";
import type { DeviceAdapters } from "@/platform/deviceAdapters";
import { clipboard } from "@/platform/native/clipboard";
import { expoCamera } from "@/platform/native/expoCamera";
import { haptics } from "@/platform/native/haptics";
import { createKeyValueStorage } from "@/platform/native/keyValueStorage";
import { network } from "@/platform/native/network";
import { documentPicker, photoPicker } from "@/platform/native/pickers";
import type { PreviewOptions } from "./previewOptions";
import { openBrowserFileStorage } from "./standIns/browserFileStorage";
import { canvasPhotoDecoder } from "./standIns/canvasPhotoDecoder";
import { createDeskCamera } from "./standIns/deskCamera";
import { openPersistentSqlConnection } from "./standIns/persistentSqlConnection";
import { downloadShareSheet, pageSystemSettings, pageToast } from "./standIns/systemStandIns";
import { createTesseractRecognizer } from "./standIns/tesseractRecognizer";
import { vendorPdfFonts } from "./standIns/vendorPdfFonts";

const AVAILABLE_BYTES = 32 * 1024 ** 3;

/** The phone's own adapters where they work in Chromium, and stand-ins for the rest. */
export async function createPreviewAdapters(options: PreviewOptions): Promise<DeviceAdapters> {
	const { scenario } = options;
	const availableBytes = scenario === "storageFull" ? 0 : AVAILABLE_BYTES;
	const deskCamera = createDeskCamera(scenario === "cameraDenied" ? "denied" : "granted");

	return {
		appVersion: "1.0.0",
		apiUrl: options.apiUrl,
		isHttpAllowed: true,
		openSqlConnection: openPersistentSqlConnection,
		documentFiles: await openBrowserFileStorage("documents", availableBytes),
		cacheFiles: await openBrowserFileStorage("cache", availableBytes),
		temporaryFiles: { deleteFile: async () => {} },
		keyValueStorage: createKeyValueStorage(),
		graphics,
		pdfFonts: vendorPdfFonts,
		camera: options.camera === "real" ? expoCamera : deskCamera,
		photoPicker,
		photoDecoder: canvasPhotoDecoder,
		textRecognizer: createTesseractRecognizer(),
		documentPicker,
		shareSheet: downloadShareSheet,
		clipboard,
		network: scenario === "offline" ? { isOffline: async () => true } : network,
		toast: pageToast,
		haptics,
		systemSettings: pageSystemSettings,
	};
}
