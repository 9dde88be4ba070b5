import { Skia } from "@shopify/react-native-skia";
import type { PdfFonts } from "@/platform/pdfFonts";
import { fetchBlob, readBlobBytes } from "./browserBlobs";

async function fetchFont(fileName: string): Promise<Uint8Array> {
	return readBlobBytes(await fetchBlob(`/vendor/${fileName}`));
}

export const vendorPdfFonts: PdfFonts = {
	loadEmbeddedFont: () => fetchFont("DejaVuSans.ttf"),
	/** CanvasKit has no system fonts, so one font with Chinese and Japanese stands in for them. */
	async loadFallbackFonts() {
		const data = Skia.Data.fromBytes(await fetchFont("NotoSansSC_400Regular.ttf"));
		const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
		if (!typeface) throw new Error("Cannot parse NotoSansSC_400Regular.ttf");
		const provider = Skia.TypefaceFontProvider.Make();
		provider.registerFont(typeface, "Noto Sans SC");
		return provider;
	},
};
