import { projectBoard } from "@/test/syntheticPhotos";
import { estimateBoardSize } from "./boardSize";
import { scaleCorners, WHOLE_PHOTO_CORNERS } from "./cropCorners";

const PHOTO_SIZE = { width: 4032, height: 3024 };

function measureRatioError(pose, cornerNoise = [0, 0, 0, 0]) {
	const quad = projectBoard(PHOTO_SIZE, { aspectRatio: 1.5, ...pose }).map(({ x, y }, index) => ({
		x: x + cornerNoise[index],
		y: y - cornerNoise[3 - index],
	}));
	const { width, height } = estimateBoardSize(quad, PHOTO_SIZE);
	return Math.abs(width / height / 1.5 - 1);
}

describe("estimateBoardSize", () => {
	it.each([
		[45, 0],
		[0, 45],
		[-45, 0],
	])("is within 3%% for a main camera at pitch %d° and yaw %d°", (pitchDegrees, yawDegrees) => {
		expect(measureRatioError({ pitchDegrees, yawDegrees, focalLengthMm: 26 })).toBeLessThan(0.03);
	});

	it.each([14, 26, 35, 52, 77])("is within 3%% at 45° about both axes with a %d mm lens", (mm) => {
		const pose = { pitchDegrees: 45, yawDegrees: 45, focalLengthMm: mm };
		expect(measureRatioError(pose)).toBeLessThan(0.03);
	});

	it("is within 3% when the corners of a board tilted about one axis are 8 px off", () => {
		const pose = { pitchDegrees: 45, yawDegrees: 0, focalLengthMm: 26 };
		expect(measureRatioError(pose, [8, -8, 4, -6])).toBeLessThan(0.03);
	});

	it("stays within 20% when one axis hides an unusual focal length", () => {
		const pose = { pitchDegrees: 45, yawDegrees: 0, focalLengthMm: 35 };
		expect(measureRatioError(pose)).toBeLessThan(0.2);
	});

	it("keeps the size of an untilted rectangle", () => {
		const size = estimateBoardSize(scaleCorners(WHOLE_PHOTO_CORNERS, PHOTO_SIZE), PHOTO_SIZE);
		expect(size).toEqual({ width: expect.closeTo(4032), height: expect.closeTo(3024) });
	});
});
