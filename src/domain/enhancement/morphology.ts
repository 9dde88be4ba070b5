import type { Size } from "../geometry/quad";
import type { Plane } from "./planes";

/** Takes the maximum within `radius` along each line. `step` and `lineStep` are index strides. */
function dilateLines(
	plane: Plane,
	radius: number,
	{ length, step, lineStep }: Record<"length" | "step" | "lineStep", number>,
): Plane {
	const result = new Uint8Array(plane.length);
	for (let line = 0; line < plane.length / length; line++) {
		const first = line * lineStep;
		const last = first + (length - 1) * step;
		for (let index = first; index <= last; index += step) {
			const end = Math.min(last, index + radius * step);
			let maximum = 0;
			for (let other = Math.max(first, index - radius * step); other <= end; other += step) {
				if (plane[other] > maximum) maximum = plane[other];
			}
			result[index] = maximum;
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
