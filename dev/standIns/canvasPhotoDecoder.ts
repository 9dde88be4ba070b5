import type { PhotoDecoder } from "@/platform/photos";
import { createCanvasContext, encodeCanvas, fetchBlob, readBlobBytes } from "./browserBlobs";

const JPEG_SIGNATURE = [0xff, 0xd8];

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

		const header = await readBlobBytes(source.slice(0, JPEG_SIGNATURE.length));
		const isJpeg = JPEG_SIGNATURE.every((byte, index) => header[index] === byte);
		const encoded = await encodeCanvas(context.canvas, isJpeg ? "image/jpeg" : "image/png", 0.95);
		return { bytes: await readBlobBytes(encoded), width, height };
	},
};
