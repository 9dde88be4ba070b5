import { WHOLE_PHOTO_CORNERS } from "@/domain/geometry/cropCorners";
import { createStageLayout, mapToStage, translateCorner } from "./stageGeometry";

const layout = createStageLayout({ width: 390, height: 450 }, { width: 4000, height: 3000 });

describe.each([0, 1, 2, 3])("after %d quarter turns", (quarterTurns) => {
	it("keeps the photo's corners 32 pt from the screen's sides", () => {
		for (const corner of WHOLE_PHOTO_CORNERS) {
			const { x } = mapToStage(layout, quarterTurns, corner);
			expect(Math.round(Math.min(x, 390 - x))).toBeGreaterThanOrEqual(32);
		}
	});

	it("moves a corner exactly as far as the finger", () => {
		const corner = { x: 0.2, y: 0.3 };
		const start = mapToStage(layout, quarterTurns, corner);
		const movedCorner = translateCorner(layout, quarterTurns, corner, { x: 30, y: -10 });
		expect(mapToStage(layout, quarterTurns, movedCorner)).toEqual({
			x: expect.closeTo(start.x + 30),
			y: expect.closeTo(start.y - 10),
		});
	});
});
