import { Platform } from "react-native";
import Share from "react-native-share";
import type { ShareSheet } from "../system";

export const shareSheet: ShareSheet = {
	async shareFiles(files) {
		// Targets see the name in the URI. Android would append the `filenames` option to the path.
		const urls = files.map((file) => file.uri);
		const { success } = await Share.open({
			// On Android, `urls` lists only the targets that accept several files.
			...(urls.length === 1 ? { url: urls[0] } : { urls }),
			type: files[0].mimeType,
			failOnCancel: false,
		});
		if (success) return "shared";
		// Android's `success` is the target's result code, which most targets never set
		// (react-native-share/react-native-share#1664).
		return Platform.OS === "android" ? "unknown" : "cancelled";
	},
};
