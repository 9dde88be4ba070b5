import fc from "fast-check";
import { closePlane, dilatePlane } from "./morphology";

describe("dilatePlane", () => {
	it("gives each pixel the maximum of the square around it", () => {
		const side = fc.integer({ min: 1, max: 14 });
		const values = fc.uint8Array({ minLength: 196, maxLength: 196 });
		fc.assert(
			fc.property(side, side, fc.nat(5), values, (width, height, radius, allValues) => {
				const plane = allValues.slice(0, width * height);
				const isNear = (index, other) =>
					Math.abs((index % width) - (other % width)) <= radius &&
					Math.abs(Math.floor(index / width) - Math.floor(other / width)) <= radius;
				expect(dilatePlane(plane, { width, height }, radius)).toEqual(
					plane.map((_, index) => Math.max(...plane.filter((_, other) => isNear(index, other)))),
				);
			}),
			{ seed: 1, numRuns: 40 },
		);
	});
});

describe("closePlane", () => {
	it("removes a narrow stroke and leaves a shadow's edge in position", () => {
		const plane = Uint8Array.of(9, 9, 0, 0, 9, 9, 5, 5, 5, 5);
		expect([...closePlane(plane, { width: 10, height: 1 }, 1)]).toEqual([
			9, 9, 9, 9, 9, 9, 5, 5, 5, 5,
		]);
	});
});
