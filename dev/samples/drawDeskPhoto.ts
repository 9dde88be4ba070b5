import {
	BlurStyle,
	FilterMode,
	ImageFormat,
	MipmapMode,
	type SkCanvas,
	Skia,
	type SkPaint,
	TileMode,
} from "@shopify/react-native-skia";
import type { Point } from "@/domain/geometry/quad";
import { createBlob, encodeCanvas, readBlobBytes } from "../standIns/browserBlobs";
import { type BoardLine, drawBoard, loadHandwritingFont } from "./drawBoard";

const BOARD_LINES: BoardLine[] = [["buy milk"], ["call plumber"], ["pay rent", "red"]];
const PHOTO_SIZE = { width: 1200, height: 1600 };
const BOARD_SIZE = { width: 1200, height: 900 };
const FRAME_WIDTH = 26;
/** Row-major projection from board pixels to photo pixels: the top edge is further away. */
const BOARD_PROJECTION = [0.65, -0.06, 190, -0.04, 0.51, 530, 0, -0.00012, 1];

function createGradientPaint(center: Point, radius: number, colours: string[]): SkPaint {
	const paint = Skia.Paint();
	paint.setShader(
		Skia.Shader.MakeRadialGradient(center, radius, colours.map(Skia.Color), null, TileMode.Clamp),
	);
	return paint;
}

function drawFrame(canvas: SkCanvas): void {
	const bounds = Skia.XYWHRect(
		-FRAME_WIDTH,
		-FRAME_WIDTH,
		BOARD_SIZE.width + 2 * FRAME_WIDTH,
		BOARD_SIZE.height + 2 * FRAME_WIDTH,
	);
	const shadowPaint = Skia.Paint();
	shadowPaint.setColor(Skia.Color("#00000080"));
	shadowPaint.setMaskFilter(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, 24, true));
	canvas.drawRect(Skia.XYWHRect(0, 40, bounds.width, bounds.height), shadowPaint);

	const framePaint = Skia.Paint();
	framePaint.setColor(Skia.Color("#26282C"));
	canvas.drawRRect(Skia.RRectXY(bounds, 40, 40), framePaint);
}

/** A JPEG of an unevenly lit board on a desk, seen at an angle. Canvas 2D has no perspective. */
export async function drawDeskPhoto(): Promise<Blob> {
	await loadHandwritingFont();
	const boardJpeg = await encodeCanvas(drawBoard(BOARD_LINES, BOARD_SIZE).canvas, "image/jpeg", 1);
	const board = Skia.Image.MakeImageFromEncoded(
		Skia.Data.fromBytes(await readBlobBytes(boardJpeg)),
	);
	const surface = Skia.Surface.Make(PHOTO_SIZE.width, PHOTO_SIZE.height);
	if (!board || !surface) throw new Error("Cannot allocate the desk photo");

	const canvas = surface.getCanvas();
	canvas.drawPaint(createGradientPaint({ x: 300, y: 400 }, 1500, ["#9A7A58", "#4A3826"]));
	canvas.concat(Skia.Matrix(BOARD_PROJECTION));
	drawFrame(canvas);
	canvas.drawImageOptions(board, 0, 0, FilterMode.Linear, MipmapMode.None, Skia.Paint());
	canvas.drawRect(
		Skia.XYWHRect(0, 0, BOARD_SIZE.width, BOARD_SIZE.height),
		createGradientPaint({ x: 0, y: 0 }, 1500, ["#40341814", "#40341848"]),
	);
	return createBlob(surface.makeImageSnapshot().encodeToBytes(ImageFormat.JPEG, 90), "image/jpeg");
}
