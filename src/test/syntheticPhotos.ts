import type { SkCanvas } from "@shopify/react-native-skia";
import { mapCorners } from "@/domain/geometry/cropCorners";
import type { Point, Quad, Size } from "@/domain/geometry/quad";
import type { PixelImage } from "@/domain/pixelImage";
import { readDownscaledPixels } from "@/imaging/readDownscaledPixels";
import { decodeImage, drawImage, withDisposal } from "@/imaging/skiaImages";
import type { Graphics } from "@/platform/graphics";

export type Rgb = readonly [red: number, green: number, blue: number];

export type FillRectangle = (
	color: string,
	x: number,
	y: number,
	width: number,
	height: number,
) => void;

/** Returns a camera-quality JPEG of whatever `draw` paints on white. */
export function drawPhoto(
	graphics: Graphics,
	size: Size,
	draw: (fillRectangle: FillRectangle, canvas: SkCanvas) => void,
): Uint8Array {
	const { Skia, ImageFormat } = graphics;
	return withDisposal((track) => {
		const paint = track(Skia.Paint());
		const image = drawImage(graphics, size, (canvas) =>
			draw((color, x, y, width, height) => {
				paint.setColor(Skia.Color(color));
				canvas.drawRect(Skia.XYWHRect(x, y, width, height), paint);
			}, canvas),
		);
		return track(image).encodeToBytes(ImageFormat.JPEG, 95);
	});
}

/** A grey board with three strokes on a dark desk. It spans 15% to 85% across and 20% to 80% down. */
export function drawBoardPhoto(graphics: Graphics, size: Size): Uint8Array {
	return drawPhoto(graphics, size, (fillRectangle, canvas) => {
		canvas.scale(size.width / 100, size.height / 100);
		fillRectangle("#40342A", 0, 0, 100, 100);
		fillRectangle("#D2D2CD", 15, 20, 70, 60);
		for (const y of [35, 48, 61]) fillRectangle("#202020", 25, y, 30, 1);
	});
}

export function decodePixels(graphics: Graphics, bytes: Uint8Array): PixelImage {
	return withDisposal((track) =>
		readDownscaledPixels(graphics, track(decodeImage(graphics, bytes)), Infinity),
	);
}

export function getPixel({ pixels, width }: PixelImage, x: number, y: number): Rgb {
	const offset = (Math.floor(y) * width + Math.floor(x)) * 4;
	return [pixels[offset], pixels[offset + 1], pixels[offset + 2]];
}

export interface BoardPose {
	aspectRatio: number;
	pitchDegrees: number;
	yawDegrees: number;
	/** In 35 mm terms. */
	focalLengthMm: number;
}

/** Where a pinhole camera sees the corners of a tilted board, in pixels. */
export function projectBoard(photoSize: Size, pose: BoardPose): Quad {
	const focalLength = (pose.focalLengthMm / 43.3) * Math.hypot(photoSize.width, photoSize.height);
	const distance = (1.3 * pose.aspectRatio * focalLength) / photoSize.width;
	const pitch = (pose.pitchDegrees * Math.PI) / 180;
	const yaw = (pose.yawDegrees * Math.PI) / 180;
	const unitSquare: Quad = [
		{ x: -0.5, y: -0.5 },
		{ x: 0.5, y: -0.5 },
		{ x: 0.5, y: 0.5 },
		{ x: -0.5, y: 0.5 },
	];
	return mapCorners(unitSquare, (corner): Point => {
		const x = corner.x * pose.aspectRatio;
		const z = corner.y * Math.sin(pitch);
		const depth = distance - x * Math.sin(yaw) + z * Math.cos(yaw);
		return {
			x: photoSize.width / 2 + (focalLength * (x * Math.cos(yaw) + z * Math.sin(yaw))) / depth,
			y: photoSize.height / 2 + (focalLength * corner.y * Math.cos(pitch)) / depth,
		};
	});
}
