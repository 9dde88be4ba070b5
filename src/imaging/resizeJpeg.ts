import type { SkImage } from "@shopify/react-native-skia";
import { fitToLongEdge } from "@/domain/geometry/fitSize";
import type { Graphics } from "@/platform/graphics";
import { decodeImage, drawImage, encodeJpeg, getImageSize, withDisposal } from "./skiaImages";

/** Copies `image` on white, reduced to at most `longEdge` pixels a side. It is never enlarged. */
export function resizeImage(graphics: Graphics, image: SkImage, longEdge: number): SkImage {
	const size = fitToLongEdge(getImageSize(image), longEdge);
	return drawImage(graphics, size, (canvas) => {
		// Not drawImageRect: its strict source constraint disables mipmaps, and the result aliases.
		canvas.scale(size.width / image.width(), size.height / image.height());
		canvas.drawImageOptions(image, 0, 0, graphics.FilterMode.Linear, graphics.MipmapMode.Nearest);
	});
}

export function resizeJpeg(
	graphics: Graphics,
	jpegBytes: Uint8Array,
	longEdge: number,
): Uint8Array {
	return withDisposal((track) => {
		const image = track(decodeImage(graphics, jpegBytes));
		return encodeJpeg(graphics, track(resizeImage(graphics, image, longEdge)));
	});
}
