import type { SkCanvas, SkImage, SkPaint } from "@shopify/react-native-skia";
import { scaleCorners } from "@/domain/geometry/cropCorners";
import { mapRectangleToQuad } from "@/domain/geometry/homography";
import type { Quad, Size } from "@/domain/geometry/quad";
import { drawImage } from "@/imaging/skiaImages";

/** The writing surface's own coordinates, in which `drawOnBoard` works. */
export const BOARD_SIZE: Size = { width: 300, height: 200 };

export interface BoardScene {
	/** Of the writing surface, as fractions of the photo. */
	corners: Quad;
	photoSize?: Size;
	deskColor?: string;
	boardColor?: string;
	frameColor?: string;
	cornerRadius?: number;
	isBlank?: boolean;
	drawOnBoard?: (canvas: SkCanvas) => void;
}

const FRAME_WIDTH = 14;
const TEXT_BASELINES = [30, 65, 100, 135, 175];

/** A fill, or a stroke if `strokeWidth` is given. */
export function createPaint(color: string, strokeWidth?: number): SkPaint {
	const { Skia, PaintStyle } = nodeRuntime.graphics;
	const paint = Skia.Paint();
	paint.setColor(Skia.Color(color));
	if (strokeWidth) {
		paint.setStyle(PaintStyle.Stroke);
		paint.setStrokeWidth(strokeWidth);
	}
	return paint;
}

/** Draws rows of rings and slanted strokes, which have the edge statistics of letters. */
function drawWriting(canvas: SkCanvas): void {
	const ink = createPaint("#203070", 1.6);
	for (const y of TEXT_BASELINES) {
		for (let x = 20; x < BOARD_SIZE.width - 20; x += 19) {
			const jitter = 3 * Math.sin(x * y);
			canvas.drawCircle(x, y - 4 + jitter, 3.5, ink);
			canvas.drawLine(x + 6, y + jitter, x + 9 + jitter, y - 12, ink);
		}
	}
}

function fillBoard(canvas: SkCanvas, color: string, outset: number, radius: number): void {
	const rect = {
		x: -outset,
		y: -outset,
		width: BOARD_SIZE.width + 2 * outset,
		height: BOARD_SIZE.height + 2 * outset,
	};
	canvas.drawRRect({ rect, rx: radius, ry: radius }, createPaint(color));
}

/** Synthesises a photo of a hand-sized board on a desk. */
export function drawBoardScene({
	corners,
	photoSize = { width: 640, height: 480 },
	deskColor = "#7a5a3c",
	boardColor = "#ececec",
	frameColor,
	cornerRadius = 0,
	isBlank = false,
	drawOnBoard,
}: BoardScene): SkImage {
	return drawImage(nodeRuntime.graphics, photoSize, (canvas) => {
		canvas.drawPaint(createPaint(deskColor));
		canvas.concat(mapRectangleToQuad(BOARD_SIZE, scaleCorners(corners, photoSize)));
		if (frameColor) fillBoard(canvas, frameColor, FRAME_WIDTH, cornerRadius);
		fillBoard(canvas, boardColor, 0, cornerRadius);
		if (!isBlank) drawWriting(canvas);
		drawOnBoard?.(canvas);
	});
}
