import { IMAGE_HEADER_LENGTH, mayHaveTransparency } from "@/platform/native/imageHeader";
import type { PhotoDecoder } from "@/platform/photos";
import { createCanvasContext, encodeCanvas, fetchBlob, readBlobBytes } from "./browserBlobs";

/** Chromium's decoders apply EXIF orientation, as the phone's do. They cannot read HEIC. */
export const canvasPhotoDecoder: PhotoDecoder = {
	async decodePhoto(uri, maxLongEdge) {
		const source = await fetchBlob(uri);
		const bitmap = await createImageBitmap(source);
		const scale = Math.min(1, maxLongEdge / Math.max(bitmap.width, bitmap.height));
		const width = Math.max(1, Math.round(bitmap.width * scale));
		const height = Math.max(1, Math.round(bitmap.height * scale));
		const context = createCanvasContext(width, height);
		context.drawImage(bitmap, 0, 0, width, height);
		bitmap.close();

		const header = await readBlobBytes(source.slice(0, IMAGE_HEADER_LENGTH));
		const mimeType = mayHaveTransparency(header) ? "image/png" : "image/jpeg";
		const encoded = await encodeCanvas(context.canvas, mimeType, 0.95);
		return { bytes: await readBlobBytes(encoded), width, height };
	},
};
