import { WHOLE_PHOTO_CORNERS } from "@/domain/geometry/cropCorners";
import { mapRectangleToQuad } from "@/domain/geometry/homography";
import { decodePixels, drawPhoto, getPixel, projectBoard } from "@/test/syntheticPhotos";
import { analyzePhoto } from "./analyzePhoto";
import { renderScan, rotateScan } from "./renderScan";

const { graphics } = nodeRuntime;
const SIZE = { width: 300, height: 200 };

function renderPhoto(
	bytes,
	{ corners = WHOLE_PHOTO_CORNERS, quarterTurns = 0, mode = "original" },
) {
	return renderScan(graphics, analyzePhoto(graphics, bytes), { corners, quarterTurns }, mode);
}

/** Whether each corner is red, clockwise from the top-left. */
function findRedCorners(bytes) {
	const image = decodePixels(graphics, bytes);
	return WHOLE_PHOTO_CORNERS.map(({ x, y }) => {
		const [red, green] = getPixel(image, 8 + x * (image.width - 16), 8 + y * (image.height - 16));
		return red > 200 && green < 60;
	});
}

const markedPhoto = drawPhoto(graphics, SIZE, (fill) => fill("red", 0, 0, 40, 40));

describe("renderScan", () => {
	it("flattens a tilted board to its true shape", () => {
		const size = { width: 800, height: 600 };
		const pose = { aspectRatio: 1.5, pitchDegrees: 45, yawDegrees: 30, focalLengthMm: 26 };
		const quad = projectBoard(size, pose);
		const photo = drawPhoto(graphics, size, (fill, canvas) => {
			fill("black", 0, 0, 800, 600);
			canvas.concat(graphics.Skia.Matrix(mapRectangleToQuad(SIZE, quad)));
			fill("white", 0, 0, 300, 200);
			fill("red", 260, 160, 40, 40);
		});
		const corners = quad.map(({ x, y }) => ({ x: x / 800, y: y / 600 }));
		const { imageBytes, width, height } = renderPhoto(photo, { corners });
		expect(width / height).toBeCloseTo(1.5, 1);
		expect(findRedCorners(imageBytes)).toEqual([false, false, true, false]);
	});

	it.each([0, 1, 2, 3])("turns the image clockwise by %d quarter turns", (quarterTurns) => {
		const { imageBytes } = renderPhoto(markedPhoto, { quarterTurns });
		expect(findRedCorners(imageBytes).indexOf(true)).toBe(quarterTurns);
	});

	it("gives the same file when the GPU drops the draw", () => {
		const expectedFiles = renderPhoto(markedPhoto, {});
		const surface = graphics.Skia.Surface.Make(SIZE.width, SIZE.height);
		const canvas = surface.getCanvas();
		canvas.drawPaint = () => undefined;
		surface.getCanvas = () => canvas;
		jest.spyOn(graphics.Skia.Surface, "MakeOffscreen").mockReturnValueOnce(surface);
		expect(renderPhoto(markedPhoto, {})).toEqual(expectedFiles);
	});

	it("gives the same file after five quarter turns as after one", () => {
		expect(renderPhoto(markedPhoto, { quarterTurns: 5 })).toEqual(
			renderPhoto(markedPhoto, { quarterTurns: 1 }),
		);
	});

	it("limits the image to 2,400 px and the thumbnail to 400 px", () => {
		const files = renderPhoto(
			drawPhoto(graphics, { width: 3000, height: 300 }, () => {}),
			{},
		);
		expect(decodePixels(graphics, files.imageBytes)).toMatchObject({ width: 2400, height: 240 });
		expect(decodePixels(graphics, files.thumbnailBytes)).toMatchObject({ width: 400, height: 40 });
	});

	it("does not enlarge a small photo", () => {
		expect(renderPhoto(markedPhoto, {})).toMatchObject(SIZE);
	});

	it("renders a photo of one pixel", () => {
		const size = { width: 1, height: 1 };
		const photo = drawPhoto(graphics, size, () => {});
		expect(renderPhoto(photo, { mode: "whiteboard" })).toMatchObject(size);
	});

	it.each(["original", "whiteboard", "greyscale"])("puts transparency on white in %s", (mode) => {
		const png = graphics.Skia.Surface.Make(40, 30).makeImageSnapshot().encodeToBytes();
		const image = decodePixels(graphics, renderPhoto(png, { mode }).imageBytes);
		expect(Math.min(...getPixel(image, 20, 15))).toBeGreaterThan(235);
	});

	it("leaves out the photo's EXIF data", () => {
		const exifSegment = Buffer.from("\xff\xe1\x00\x0bExif\0\0GPS", "latin1");
		const photo = Buffer.concat([markedPhoto.slice(0, 2), exifSegment, markedPhoto.slice(2)]);
		const { imageBytes, thumbnailBytes } = renderPhoto(new Uint8Array(photo), {});
		expect(Buffer.concat([imageBytes, thumbnailBytes]).includes("Exif")).toBe(false);
	});
});

describe("rotateScan", () => {
	it("turns the image a quarter clockwise", () => {
		const files = rotateScan(graphics, markedPhoto);
		expect(files).toMatchObject({ width: 200, height: 300 });
		expect(findRedCorners(files.imageBytes)).toEqual([false, true, false, false]);
	});
});
