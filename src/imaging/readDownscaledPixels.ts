import type { SkImage } from "@shopify/react-native-skia";
import type { PixelImage } from "@/domain/pixelImage";
import type { Graphics } from "@/platform/graphics";

/** Reads `photo` on white, reduced to at most `longEdge` pixels a side. It is never enlarged. */
export function readDownscaledPixels(
	{ Skia, AlphaType, ColorType, FilterMode, MipmapMode }: Graphics,
	photo: SkImage,
	longEdge: number,
): PixelImage {
	const scale = Math.min(1, longEdge / Math.max(photo.width(), photo.height()));
	const width = Math.max(1, Math.round(photo.width() * scale));
	const height = Math.max(1, Math.round(photo.height() * scale));
	const surface = Skia.Surface.Make(width, height);
	if (!surface) throw new Error(`Skia could not allocate a ${width} x ${height} surface`);
	try {
		const canvas = surface.getCanvas();
		canvas.clear(Skia.Color("white"));
		// Not drawImageRect: its strict source constraint disables mipmaps, and the result aliases.
		canvas.scale(width / photo.width(), height / photo.height());
		canvas.drawImageOptions(photo, 0, 0, FilterMode.Linear, MipmapMode.Nearest);
		const pixels = canvas.readPixels(0, 0, {
			width,
			height,
			colorType: ColorType.RGBA_8888,
			alphaType: AlphaType.Unpremul,
		});
		if (!(pixels instanceof Uint8Array)) {
			throw new Error(`Skia could not read the pixels of a ${width} x ${height} surface`);
		}
		return { width, height, pixels };
	} finally {
		surface.dispose();
	}
}
