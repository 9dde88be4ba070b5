import { getDocumentAsync } from "expo-document-picker";
import { launchImageLibraryAsync } from "expo-image-picker";
import type { PhotoPicker } from "../photos";
import type { DocumentPicker } from "../system";

/** The system's photo picker runs outside the app and needs no permission. */
export const photoPicker: PhotoPicker = {
	async pickPhoto() {
		const result = await launchImageLibraryAsync({ mediaTypes: "images" });
		return result.canceled ? null : result.assets[0].uri;
	},
};

export const documentPicker: DocumentPicker = {
	async pickDocument() {
		// Providers disagree on a zip's MIME type, and Android makes its cache copy on the main thread.
		const result = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: false });
		return result.canceled ? null : result.assets[0].uri;
	},
};
