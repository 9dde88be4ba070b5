import * as headlessSkia from "@shopify/react-native-skia/lib/commonjs/headless";
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb";
import type { Graphics } from "@/platform/graphics";

/** Loads Skia's headless build, which runs on CanvasKit. */
export async function loadGraphics(): Promise<Graphics> {
	await LoadSkiaWeb();
	return { ...headlessSkia, ...headlessSkia.getSkiaExports() } as unknown as Graphics;
}
