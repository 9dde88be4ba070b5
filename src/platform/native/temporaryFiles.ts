import { File, Paths } from "expo-file-system";
import type { TemporaryFiles } from "../system";
import { isTemporaryUri } from "./temporaryUri";

export const temporaryFiles: TemporaryFiles = {
	async deleteFile(uri) {
		if (!isTemporaryUri(uri, Paths.cache.uri)) return;
		const file = new File(uri);
		if (file.exists) file.delete();
	},
};
