import { File, FileMode } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator, type ImageResult, SaveFormat } from "expo-image-manipulator";
import type { PhotoDecoder } from "../photos";
import { IMAGE_HEADER_LENGTH, mayHaveTransparency } from "./imageHeader";

function selectFormat(uri: string): SaveFormat {
	const handle = new File(uri).open(FileMode.ReadOnly);
	const header = handle.readBytes(IMAGE_HEADER_LENGTH);
	handle.close();
	return mayHaveTransparency(header) ? SaveFormat.PNG : SaveFormat.JPEG;
}

/** expo-image downsamples while it decodes; the manipulator alone would decode at full size. */
async function saveUprightCopy(uri: string, maxLongEdge: number): Promise<ImageResult> {
	const format = selectFormat(uri);
	const source = await Image.loadAsync({ uri }, { maxWidth: maxLongEdge, maxHeight: maxLongEdge });
	const context = ImageManipulator.manipulate(source);
	try {
		const image = await context.renderAsync();
		return await image.saveAsync({ format, compress: 0.95 }).finally(() => image.release());
	} finally {
		context.release();
		source.release();
		// `loadAsync` always writes to the disk cache, where the photo would outlive its scan.
		await Image.clearDiskCache();
	}
}

export const photoDecoder: PhotoDecoder = {
	async decodePhoto(uri, maxLongEdge) {
		const { uri: copyUri, width, height } = await saveUprightCopy(uri, maxLongEdge);
		const copy = new File(copyUri);
		const bytes = await copy.bytes().finally(() => copy.delete());
		return { bytes, width, height };
	},
};
