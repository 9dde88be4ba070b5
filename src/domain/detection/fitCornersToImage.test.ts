import fc from "fast-check";
import { rotateCornerOrder } from "@/domain/geometry/cropCorners";
import { fitCornersToImage } from "./fitCornersToImage";

const SIZE = { width: 256, height: 128 };
const createQuad = (...points) => points.map(([x, y]) => ({ x, y }));

describe("fitCornersToImage", () => {
	it("starts at the top-left corner, whichever corner comes first", () => {
		const offset = fc.integer({ min: -10, max: 10 });
		fc.assert(
			fc.property(fc.nat(3), offset, offset, (quarterTurns, dx, dy) => {
				const corners = createQuad([40 + dx, 20 + dy], [200, 20], [200 + dy, 100 + dx], [40, 100]);
				expect(fitCornersToImage(rotateCornerOrder(corners, quarterTurns), SIZE)).toEqual(corners);
			}),
			{ seed: 7 },
		);
	});

	it("moves a corner outside the image onto its border", () => {
		const corners = createQuad([-9, 20], [200, 20], [200, 140], [40, 100]);
		expect(fitCornersToImage(corners, SIZE)).toEqual(
			createQuad([0, 20], [200, 20], [200, 128], [40, 100]),
		);
	});

	it("returns null when clamping collapses the shape", () => {
		expect(
			fitCornersToImage(createQuad([-30, 20], [-5, 20], [-5, 100], [-30, 100]), SIZE),
		).toBeNull();
	});
});
