import { getIntersectionOverUnion } from "./intersectionOverUnion";

const createSquare = (left) => [
	{ x: left, y: 0 },
	{ x: left + 2, y: 0 },
	{ x: left + 2, y: 2 },
	{ x: left, y: 2 },
];

describe("getIntersectionOverUnion", () => {
	it.each([
		["identical squares", 0, 1],
		["squares that overlap by half", 1, 1 / 3],
		["disjoint squares", 5, 0],
	])("measures %s", (_description, left, expected) => {
		expect(getIntersectionOverUnion(createSquare(0), createSquare(left))).toBeCloseTo(expected);
	});

	it("accepts anticlockwise corners", () => {
		expect(getIntersectionOverUnion(createSquare(0).reverse(), createSquare(1))).toBeCloseTo(1 / 3);
	});
});
