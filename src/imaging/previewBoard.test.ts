import { drawPhoto } from "@/test/syntheticPhotos";
import { analyzePhoto } from "./analyzePhoto";
import { UNCROPPED } from "./drawBoard";
import { previewBoard } from "./previewBoard";

const { graphics } = nodeRuntime;

function previewPhoto(
	{ boardColor = "#C8C8C3", blur = [0, 0], hasInk = true, hasGlare = false },
	crop = UNCROPPED,
) {
	const photo = drawPhoto(graphics, { width: 600, height: 400 }, (fill, canvas) => {
		const layerPaint = graphics.Skia.Paint();
		layerPaint.setImageFilter(graphics.Skia.ImageFilter.MakeBlur(...blur, graphics.TileMode.Clamp));
		fill(boardColor, 0, 0, 600, 400);
		canvas.saveLayer(layerPaint);
		for (let offset = 0; hasInk && offset < 200; offset += 50) {
			fill("#202020", 40, 80 + offset, 250, 6);
			fill("#202020", 80 + offset, 40, 6, 250);
		}
		canvas.restore();
		if (hasGlare) fill("white", 450, 100, 80, 80);
	});
	return previewBoard(graphics, analyzePhoto(graphics, photo).reducedPhoto, crop);
}

describe("previewBoard", () => {
	it("draws a different picture for each mode", () => {
		expect(new Set(Object.values(previewPhoto({}).uriByMode)).size).toBe(3);
	});

	it.each([
		["a sharp photo", {}, null],
		["a blank board", { hasInk: false }, null],
		["a pure white board", { boardColor: "white" }, null],
		["a photo out of focus", { blur: [4, 4] }, "blur"],
		["a photo shaken sideways", { blur: [5, 0] }, "blur"],
		["a reflection", { hasGlare: true }, "glare"],
	])("reports the problem of %s", (_name, options, expectedProblem) => {
		expect(previewPhoto(options).problem).toBe(expectedProblem);
	});

	it("ignores a reflection outside the crop", () => {
		const corners = UNCROPPED.corners.map(({ x, y }) => ({ x: x * 0.6, y }));
		expect(previewPhoto({ hasGlare: true }, { corners, quarterTurns: 0 }).problem).toBeNull();
	});
});
