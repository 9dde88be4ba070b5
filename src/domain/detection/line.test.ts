import fc from "fast-check";
import {
	fitLine,
	getPointOnLine,
	getSignedDistance,
	getTurnSine,
	intersectLines,
	projectOntoLine,
	reverseLine,
} from "./line";

const PROPERTY_OPTIONS = { seed: 7 };
const coordinate = fc.integer({ min: -400, max: 400 });
const anyPoint = fc.record({ x: coordinate, y: coordinate });
const anyLine = fc.tuple(anyPoint, fc.nat(359)).map(([origin, degrees]) => ({
	...origin,
	directionX: Math.cos((degrees * Math.PI) / 180),
	directionY: Math.sin((degrees * Math.PI) / 180),
}));

describe("line geometry", () => {
	it("gives a positive distance below a line that points right", () => {
		expect(getSignedDistance({ x: 0, y: 10, directionX: 1, directionY: 0 }, { x: 5, y: 13 })).toBe(
			3,
		);
	});

	it("negates distances when a line is reversed", () => {
		fc.assert(
			fc.property(anyLine, anyPoint, (line, point) => {
				expect(getSignedDistance(reverseLine(line), point)).toBeCloseTo(
					-getSignedDistance(line, point),
				);
			}),
			PROPERTY_OPTIONS,
		);
	});

	it("projects a point of the line back to its position", () => {
		fc.assert(
			fc.property(anyLine, coordinate, (line, position) => {
				expect(projectOntoLine(line, getPointOnLine(line, position))).toBeCloseTo(position);
			}),
			PROPERTY_OPTIONS,
		);
	});

	it("intersects two lines at a point on both", () => {
		fc.assert(
			fc.property(anyLine, anyLine, (first, second) => {
				fc.pre(Math.abs(getTurnSine(first, second)) > 0.01);
				const point = intersectLines(first, second);
				expect(getSignedDistance(first, point)).toBeCloseTo(0);
				expect(getSignedDistance(second, point)).toBeCloseTo(0);
			}),
			PROPERTY_OPTIONS,
		);
	});

	it("fits a line through collinear points at any angle", () => {
		fc.assert(
			fc.property(anyLine, fc.uniqueArray(coordinate, { minLength: 2 }), (line, positions) => {
				const fitted = fitLine(positions.map((position) => getPointOnLine(line, position)));
				expect(getSignedDistance(fitted, getPointOnLine(line, 500))).toBeCloseTo(0);
			}),
			PROPERTY_OPTIONS,
		);
	});
});
