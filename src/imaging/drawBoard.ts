import type { SkCanvas, SkImage, SkShader } from "@shopify/react-native-skia";
import type { Crop } from "@/domain/adjustments";
import { estimateBoardSize } from "@/domain/geometry/boardSize";
import {
	rotateCornerOrder,
	scaleCorners,
	WHOLE_PHOTO_CORNERS,
} from "@/domain/geometry/cropCorners";
import { fitToLongEdge } from "@/domain/geometry/fitSize";
import { invertHomography, mapRectangleToQuad } from "@/domain/geometry/homography";
import type { Quad, Size } from "@/domain/geometry/quad";
import type { EnhanceMode } from "@/domain/models";
import type { Graphics } from "@/platform/graphics";
import { SHADER_SOURCE_BY_MODE } from "./enhanceShaders";
import { getImageSize, withDisposal } from "./skiaImages";

export const UNCROPPED: Crop = { corners: WHOLE_PHOTO_CORNERS, quarterTurns: 0 };

export interface Enhancement {
	mode: EnhanceMode;
	/** The flattened board without its ink, at any size. */
	background: SkImage;
}

export interface BoardDrawing {
	photo: SkImage;
	crop: Crop;
	size: Size;
	enhancement?: Enhancement;
}

/** In the photo's pixels, starting at the corner that becomes the output's top-left. */
function getSourceQuad(photo: SkImage, { corners, quarterTurns }: Crop): Quad {
	return rotateCornerOrder(scaleCorners(corners, getImageSize(photo)), quarterTurns);
}

export function getOutputSize(photo: SkImage, crop: Crop, longEdge: number): Size {
	const boardSize = estimateBoardSize(getSourceQuad(photo, crop), getImageSize(photo));
	return fitToLongEdge(boardSize, longEdge);
}

/** Stretches the `crop` of `image` over a rectangle of `size`. */
function createCropShader(graphics: Graphics, image: SkImage, crop: Crop, size: Size): SkShader {
	const { Skia, TileMode, FilterMode, MipmapMode } = graphics;
	const matrix = Skia.Matrix(
		invertHomography(mapRectangleToQuad(size, getSourceQuad(image, crop))),
	);
	const { Clamp } = TileMode;
	return image.makeShaderOptions(Clamp, Clamp, FilterMode.Linear, MipmapMode.None, matrix);
}

/** Crops, rotates and enhances in one draw, so the photo is resampled once. */
export function drawBoard(
	graphics: Graphics,
	canvas: SkCanvas,
	{ photo, crop, size, enhancement }: BoardDrawing,
): void {
	withDisposal((track) => {
		let shader = track(createCropShader(graphics, photo, crop, size));
		if (enhancement && enhancement.mode !== "original") {
			const effect = graphics.Skia.RuntimeEffect.Make(SHADER_SOURCE_BY_MODE[enhancement.mode]);
			if (!effect) throw new Error(`The shader for mode "${enhancement.mode}" did not compile`);
			const background = track(createCropShader(graphics, enhancement.background, UNCROPPED, size));
			shader = track(track(effect).makeShaderWithChildren([], [shader, background]));
		}
		const paint = track(graphics.Skia.Paint());
		paint.setShader(shader);
		canvas.drawPaint(paint);
	});
}
