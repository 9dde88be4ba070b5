import type { SkImage } from "@shopify/react-native-skia";
import type { PixelImage } from "@/domain/pixelImage";
import type { Graphics } from "@/platform/graphics";
import { resizeImage } from "./resizeJpeg";
import { getImageSize, withDisposal } from "./skiaImages";

/** Reads `photo` on white, reduced to at most `longEdge` pixels a side. It is never enlarged. */
export function readDownscaledPixels(
	graphics: Graphics,
	photo: SkImage,
	longEdge: number,
): PixelImage {
	return withDisposal((track) => {
		const image = track(resizeImage(graphics, photo, longEdge));
		const { width, height } = getImageSize(image);
		const pixels = image.readPixels(0, 0, {
			width,
			height,
			colorType: graphics.ColorType.RGBA_8888,
			alphaType: graphics.AlphaType.Unpremul,
		});
		if (!(pixels instanceof Uint8Array)) {
			throw new Error(`Skia could not read the pixels of a ${width} x ${height} image`);
		}
		return { width, height, pixels };
	});
}
