import * as graphics from "@shopify/react-native-skia";
import Constants from "expo-constants";
import { Paths } from "expo-file-system";
import type { DeviceAdapters } from "../deviceAdapters";
import { clipboard } from "./clipboard";
import { expoCamera } from "./expoCamera";
import { createFileStorage } from "./fileStorage";
import { haptics } from "./haptics";
import { createKeyValueStorage } from "./keyValueStorage";
import { network } from "./network";
import { pdfFonts } from "./pdfFonts";
import { photoDecoder } from "./photoDecoder";
import { documentPicker, photoPicker } from "./pickers";
import { shareSheet } from "./shareSheet";
import { openSqlConnection } from "./sqlConnection";
import { systemSettings } from "./systemSettings";
import { temporaryFiles } from "./temporaryFiles";
import { textRecognizer } from "./textRecognizer";
import { toast } from "./toast";

export function createPhoneAdapters(): DeviceAdapters {
	return {
		appVersion: Constants.expoConfig?.version ?? "",
		apiUrl: process.env.EXPO_PUBLIC_API_URL ?? "",
		isHttpAllowed: __DEV__,
		openSqlConnection,
		documentFiles: createFileStorage(Paths.document),
		cacheFiles: createFileStorage(Paths.cache),
		temporaryFiles,
		keyValueStorage: createKeyValueStorage(),
		graphics,
		pdfFonts,
		camera: expoCamera,
		photoPicker,
		photoDecoder,
		textRecognizer,
		documentPicker,
		shareSheet,
		clipboard,
		network,
		toast,
		haptics,
		systemSettings,
	};
}
