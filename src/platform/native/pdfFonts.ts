import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import type { PdfFonts } from "../pdfFonts";

export const pdfFonts: PdfFonts = {
	async loadEmbeddedFont() {
		const [asset] = await Asset.loadAsync(require("dejavu-fonts-ttf/ttf/DejaVuSans.ttf"));
		if (!asset.localUri) throw new Error(`Asset "${asset.name}" has no localUri`);
		return new File(asset.localUri).bytes();
	},
	/** Without a font provider, Skia falls back to the system's fonts on iOS and Android. */
	loadFallbackFonts: async () => undefined,
};
