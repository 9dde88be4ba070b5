import type { Size } from "../geometry/quad";
import type { Plane } from "./planes";

/**
 * Takes the maximum within `radius` along each line; `step` and `lineStep` are index strides.
 * A line is cut into blocks as long as the window, so any window is the end of one block and the
 * start of the next, and the cost does not depend on `radius` (van Herk, 1992).
 */
function dilateLines(
	plane: Plane,
	radius: number,
	{ length, step, lineStep }: Record<"length" | "step" | "lineStep", number>,
): Plane {
	const windowSize = 2 * radius + 1;
	const paddedLine = new Uint8Array(length + 2 * windowSize);
	const maximaToBlockEnd = new Uint8Array(windowSize);
	const result = new Uint8Array(plane.length);
	for (let line = 0; line < plane.length / length; line++) {
		const first = line * lineStep;
		for (let index = 0; index < length; index++) {
			paddedLine[radius + index] = plane[first + index * step];
		}
		for (let block = 0; block < length; block += windowSize) {
			let maximum = 0;
			for (let offset = windowSize - 1; offset >= 0; offset--) {
				if (paddedLine[block + offset] > maximum) maximum = paddedLine[block + offset];
				maximaToBlockEnd[offset] = maximum;
			}
			maximum = 0;
			for (let offset = 0; offset < windowSize && block + offset < length; offset++) {
				const lastValue = paddedLine[block + offset + windowSize - 1];
				if (lastValue > maximum) maximum = lastValue;
				result[first + (block + offset) * step] = Math.max(maximaToBlockEnd[offset], maximum);
			}
		}
	}
	return result;
}

/** Replaces each value with the maximum of the square of `radius` around it. */
export function dilatePlane(plane: Plane, { width, height }: Size, radius: number): Plane {
	const rows = dilateLines(plane, radius, { length: width, step: 1, lineStep: width });
	return dilateLines(rows, radius, { length: height, step: width, lineStep: 1 });
}

function invertPlane(plane: Plane): Plane {
	return plane.map((value) => 255 - value);
}

/** Removes dark features narrower than the square of `radius`, and leaves wider edges in position. */
export function closePlane(plane: Plane, size: Size, radius: number): Plane {
	return invertPlane(dilatePlane(invertPlane(dilatePlane(plane, size, radius)), size, radius));
}
