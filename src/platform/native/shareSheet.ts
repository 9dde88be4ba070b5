import Share from "react-native-share";
import type { ShareSheet } from "../system";

export const shareSheet: ShareSheet = {
	async shareFiles(files) {
		// Targets see the name in the URI. Android would append the `filenames` option to the path.
		const { success } = await Share.open({
			urls: files.map((file) => file.uri),
			type: files[0].mimeType,
			failOnCancel: false,
		});
		return success ? "shared" : "cancelled";
	},
};
