import type { SkImage } from "@shopify/react-native-skia";
import type { Crop } from "@/domain/adjustments";
import { BACKGROUND_LONG_EDGE, estimateBackground } from "@/domain/enhancement/estimateBackground";
import {
	findPhotoProblem,
	INSPECTION_LONG_EDGE,
	type PhotoProblem,
} from "@/domain/enhancement/findPhotoProblem";
import { JPEG_QUALITY } from "@/domain/limits";
import type { EnhanceMode } from "@/domain/models";
import type { PixelImage } from "@/domain/pixelImage";
import type { Graphics } from "@/platform/graphics";
import { drawBoard, getOutputSize, UNCROPPED } from "./drawBoard";
import { readDownscaledPixels } from "./readDownscaledPixels";
import { resizeImage } from "./resizeJpeg";
import { createImageFromPixels, drawImage, getImageSize, withDisposal } from "./skiaImages";

/** An enhance mode's tile is about 110 pt wide. */
const TILE_LONG_EDGE = 320;

export interface BoardPreview {
	/** Data URIs. */
	uriByMode: Record<EnhanceMode, string>;
	aspectRatio: number;
	problem: PhotoProblem | null;
}

/** Skia's CPU renderer has no mipmaps under perspective, so this samples the reduced photo. */
export function flattenBoard(graphics: Graphics, reducedPhoto: PixelImage, crop: Crop): SkImage {
	return withDisposal((track) => {
		const photo = track(createImageFromPixels(graphics, reducedPhoto));
		const size = getOutputSize(photo, crop, INSPECTION_LONG_EDGE);
		return drawImage(graphics, size, (canvas) =>
			drawBoard(graphics, canvas, { photo, crop, size }),
		);
	});
}

export function createBackgroundImage(graphics: Graphics, flatBoard: SkImage): SkImage {
	const pixels = readDownscaledPixels(graphics, flatBoard, BACKGROUND_LONG_EDGE);
	return createImageFromPixels(graphics, estimateBackground(pixels));
}

/** Shows what Save would store in each mode, and whether the photo is worth retaking. */
export function previewBoard(
	graphics: Graphics,
	reducedPhoto: PixelImage,
	crop: Crop,
): BoardPreview {
	return withDisposal((track) => {
		const flatBoard = track(flattenBoard(graphics, reducedPhoto, crop));
		const background = track(createBackgroundImage(graphics, flatBoard));
		const photo = track(resizeImage(graphics, flatBoard, TILE_LONG_EDGE));
		const size = getImageSize(photo);

		function renderTile(mode: EnhanceMode): string {
			const drawing = { photo, crop: UNCROPPED, size, enhancement: { mode, background } };
			const tile = track(
				drawImage(graphics, size, (canvas) => drawBoard(graphics, canvas, drawing)),
			);
			return `data:image/jpeg;base64,${tile.encodeToBase64(graphics.ImageFormat.JPEG, JPEG_QUALITY)}`;
		}

		return {
			uriByMode: {
				original: renderTile("original"),
				whiteboard: renderTile("whiteboard"),
				greyscale: renderTile("greyscale"),
			},
			aspectRatio: size.width / size.height,
			problem: findPhotoProblem(readDownscaledPixels(graphics, flatBoard, INSPECTION_LONG_EDGE)),
		};
	});
}
