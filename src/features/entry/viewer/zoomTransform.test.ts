import { clampOffset, fitImage, MAX_SCALE, zoomAtPoint } from "./zoomTransform";

const LAYOUT = { viewport: { width: 400, height: 800 }, content: { width: 400, height: 300 } };
const IDENTITY = { scale: 1, x: 0, y: 0 };

it("fits a landscape image to the viewport's width", () => {
	expect(fitImage({ width: 2400, height: 1800 }, LAYOUT.viewport)).toEqual(LAYOUT.content);
});

it("keeps the content under the focus in position while zooming", () => {
	const { scale, x, y } = zoomAtPoint(IDENTITY, 4, { x: 100, y: -50 }, LAYOUT);

	expect([x + 100 * scale, y - 50 * scale]).toEqual([100, -50]);
});

it("stops zooming in at the maximum scale", () => {
	expect(zoomAtPoint(IDENTITY, 100, { x: 0, y: 0 }, LAYOUT).scale).toBe(MAX_SCALE);
});

it("centres the content when zoomed out fully", () => {
	const { scale, x, y } = zoomAtPoint({ scale: 4, x: 500, y: 100 }, 0.5, { x: 30, y: 30 }, LAYOUT);

	expect([scale, Math.abs(x), Math.abs(y)]).toEqual([1, 0, 0]);
});

it("stops panning at the content's edges", () => {
	expect(clampOffset({ scale: 4, x: 9000, y: -9000 }, LAYOUT)).toEqual({
		scale: 4,
		x: 600,
		y: -200,
	});
});
