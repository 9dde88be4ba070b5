import type { SkImage } from "@shopify/react-native-skia";
import type { Crop } from "@/domain/adjustments";
import { swapDimensions } from "@/domain/geometry/fitSize";
import type { Size } from "@/domain/geometry/quad";
import { IMAGE_LONG_EDGE, THUMBNAIL_LONG_EDGE } from "@/domain/limits";
import type { EnhanceMode } from "@/domain/models";
import type { PixelImage } from "@/domain/pixelImage";
import type { Graphics } from "@/platform/graphics";
import { drawBoard, getOutputSize } from "./drawBoard";
import { createBackgroundImage, flattenBoard } from "./previewBoard";
import { resizeImage } from "./resizeJpeg";
import {
	decodeImage,
	drawImage,
	drawImageOnGpu,
	encodeJpeg,
	getImageSize,
	withDisposal,
} from "./skiaImages";

export interface ScanSource {
	/** An upright JPEG or PNG. */
	bytes: Uint8Array;
	/** The same photo, small enough for JavaScript to read. */
	reducedPhoto: PixelImage;
}

/** The two JPEG files of an entry, and the image's size. */
export interface ScanFiles extends Size {
	imageBytes: Uint8Array;
	thumbnailBytes: Uint8Array;
}

export function encodeScanFiles(graphics: Graphics, image: SkImage): ScanFiles {
	return withDisposal((track) => ({
		...getImageSize(image),
		imageBytes: encodeJpeg(graphics, image),
		thumbnailBytes: encodeJpeg(graphics, track(resizeImage(graphics, image, THUMBNAIL_LONG_EDGE))),
	}));
}

export function renderScan(
	graphics: Graphics,
	{ bytes, reducedPhoto }: ScanSource,
	crop: Crop,
	mode: EnhanceMode,
): ScanFiles {
	return withDisposal((track) => {
		const flatBoard = track(flattenBoard(graphics, reducedPhoto, crop));
		const enhancement = { mode, background: track(createBackgroundImage(graphics, flatBoard)) };
		const photo = track(decodeImage(graphics, bytes));
		const size = getOutputSize(photo, crop, IMAGE_LONG_EDGE);
		const image = drawImageOnGpu(graphics, size, (canvas) =>
			drawBoard(graphics, canvas, { photo, crop, size, enhancement }),
		);
		return encodeScanFiles(graphics, track(image));
	});
}

/** Turns a stored image 90° clockwise. Pixels are moved, not resampled. */
export function rotateScan(graphics: Graphics, imageBytes: Uint8Array): ScanFiles {
	return withDisposal((track) => {
		const image = track(decodeImage(graphics, imageBytes));
		const rotatedImage = drawImage(graphics, swapDimensions(getImageSize(image)), (canvas) => {
			canvas.translate(image.height(), 0);
			canvas.rotate(90, 0, 0);
			canvas.drawImage(image, 0, 0);
		});
		return encodeScanFiles(graphics, track(rotatedImage));
	});
}
