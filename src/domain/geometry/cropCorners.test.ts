import fc from "fast-check";
import { estimateBoardSize } from "./boardSize";
import { FALLBACK_CORNERS, isValidCrop, moveCorner, scaleCorners } from "./cropCorners";

const coordinate = fc.integer({ min: -50, max: 150 }).map((percent) => percent / 100);
const draggedCrop = fc
	.array(fc.tuple(fc.nat(3), fc.record({ x: coordinate, y: coordinate })), { maxLength: 12 })
	.map((drags) =>
		drags.reduce(
			(corners, [index, target]) => moveCorner(corners, index, target),
			FALLBACK_CORNERS,
		),
	);

describe("isValidCrop", () => {
	it("rejects a crossed shape", () => {
		const [topLeft, topRight, bottomRight, bottomLeft] = FALLBACK_CORNERS;
		expect(isValidCrop([topLeft, bottomRight, topRight, bottomLeft])).toBe(false);
	});
});

describe("moveCorner", () => {
	it("stops at the photo's edge", () => {
		expect(moveCorner(FALLBACK_CORNERS, 0, { x: -1, y: 0.3 })[0]).toEqual({ x: 0, y: 0.3 });
	});

	it("stops just before the diagonal between its neighbours", () => {
		const [{ x }] = moveCorner(FALLBACK_CORNERS, 0, { x: 1, y: 1 });
		expect(x).toBeGreaterThan(0.44);
		expect(x).toBeLessThan(0.5);
	});

	it("leaves a valid crop after any drags", () => {
		fc.assert(fc.property(draggedCrop, isValidCrop), { seed: 1 });
	});

	it("leaves a crop with a finite board size after any drags", () => {
		const photoSize = { width: 4000, height: 3000 };
		fc.assert(
			fc.property(draggedCrop, (corners) => {
				const { width, height } = estimateBoardSize(scaleCorners(corners, photoSize), photoSize);
				return Number.isFinite(width / height) && Math.min(width, height) > 1;
			}),
			{ seed: 1 },
		);
	});
});
