import type { SkTypefaceFontProvider } from "@shopify/react-native-skia";

export interface PdfFonts {
	/** The bundled TrueType font that PDFs embed. */
	loadEmbeddedFont(): Promise<Uint8Array>;
	/** Fonts for characters that the embedded font lacks. Undefined selects the system's fonts. */
	loadFallbackFonts(): Promise<SkTypefaceFontProvider | undefined>;
}
