import type { SkCanvas, SkImage, SkSurface } from "@shopify/react-native-skia";
import type { Size } from "@/domain/geometry/quad";
import { JPEG_QUALITY } from "@/domain/limits";
import type { PixelImage } from "@/domain/pixelImage";
import type { Graphics } from "@/platform/graphics";

/** Registers `resource` for disposal at the end of its scope, and returns it. */
export type TrackResource = <Resource extends { dispose(): void }>(resource: Resource) => Resource;

/** Skia's memory is outside the JavaScript heap, so the garbage collector frees it too late. */
export function withDisposal<Result>(work: (track: TrackResource) => Result): Result {
	const resources: { dispose(): void }[] = [];
	try {
		return work((resource) => {
			resources.push(resource);
			return resource;
		});
	} finally {
		for (const resource of resources.reverse()) resource.dispose();
	}
}

export function getImageSize(image: SkImage): Size {
	return { width: image.width(), height: image.height() };
}

/** Decoding is lazy, and Skia repeats it for each draw of a large image. */
export function decodeImage({ Skia }: Graphics, bytes: Uint8Array): SkImage {
	return withDisposal((track) => {
		const image = Skia.Image.MakeImageFromEncoded(track(Skia.Data.fromBytes(bytes)));
		if (!image) throw new Error(`Skia could not decode an image of ${bytes.length} bytes`);
		return image;
	});
}

export function createImageFromPixels(
	{ Skia, AlphaType, ColorType }: Graphics,
	{ width, height, pixels }: PixelImage,
): SkImage {
	const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
	return withDisposal((track) => {
		const image = Skia.Image.MakeImage(info, track(Skia.Data.fromBytes(pixels)), width * 4);
		if (!image) throw new Error(`Skia could not create a ${width} x ${height} image`);
		return image;
	});
}

/** Reads a texture back from the GPU, or decodes a lazy image once for several draws. */
export function copyToRaster(image: SkImage): SkImage {
	const rasterImage = image.makeNonTextureImage();
	if (!rasterImage)
		throw new Error(`Skia could not read a ${image.width()} x ${image.height()} image`);
	return rasterImage;
}

type DrawCallback = (canvas: SkCanvas) => void;

function drawOnWhite({ Skia }: Graphics, surface: SkSurface, draw: DrawCallback): SkImage {
	const canvas = surface.getCanvas();
	canvas.clear(Skia.Color("white"));
	draw(canvas);
	surface.flush();
	return surface.makeImageSnapshot();
}

/** Runs `draw` on a white canvas, on the CPU. */
export function drawImage(graphics: Graphics, size: Size, draw: DrawCallback): SkImage {
	const surface = graphics.Skia.Surface.Make(size.width, size.height);
	if (!surface) throw new Error(`Skia could not allocate a ${size.width} x ${size.height} surface`);
	return withDisposal((track) => drawOnWhite(graphics, track(surface), draw));
}

function clearFirstPixel({ Skia, BlendMode }: Graphics, canvas: SkCanvas): void {
	withDisposal((track) => {
		const paint = track(Skia.Paint());
		paint.setBlendMode(BlendMode.Clear);
		canvas.drawRect(Skia.XYWHRect(0, 0, 1, 1), paint);
	});
}

function isFirstPixelOpaque({ AlphaType, ColorType }: Graphics, image: SkImage): boolean {
	const info = { width: 1, height: 1, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
	return image.readPixels(0, 0, info)?.[3] === 255;
}

/**
 * Like `drawImage`, for a `draw` that covers the canvas. The result is in CPU memory.
 * Skia reports no error when the GPU drops a draw, as iOS does for an app in the background, and a
 * blank scan would be saved. So the first pixel starts transparent, and if it stays so the CPU draws.
 */
export function drawImageOnGpu(graphics: Graphics, size: Size, draw: DrawCallback): SkImage {
	const surface = graphics.Skia.Surface.MakeOffscreen(size.width, size.height);
	if (!surface) return drawImage(graphics, size, draw);
	const image = withDisposal((track) => {
		const texture = drawOnWhite(graphics, track(surface), (canvas) => {
			clearFirstPixel(graphics, canvas);
			draw(canvas);
		});
		return copyToRaster(track(texture));
	});
	if (isFirstPixelOpaque(graphics, image)) return image;
	image.dispose();
	return drawImage(graphics, size, draw);
}

/** The file has no metadata. */
export function encodeJpeg({ ImageFormat }: Graphics, image: SkImage): Uint8Array {
	return image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
}
