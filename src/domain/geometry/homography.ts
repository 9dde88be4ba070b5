import type { Quad, Size } from "./quad";

/** A 3 × 3 projective transform in row-major order, as Skia takes it. */
export type Homography = number[];

/** Maps the corners of a rectangle of `size` at the origin to those of `quad` (Heckbert, 1989). */
export function mapRectangleToQuad({ width, height }: Size, quad: Quad): Homography {
	const [topLeft, topRight, bottomRight, bottomLeft] = quad;
	const right = { x: topRight.x - bottomRight.x, y: topRight.y - bottomRight.y };
	const bottom = { x: bottomLeft.x - bottomRight.x, y: bottomLeft.y - bottomRight.y };
	const skewX = topLeft.x - topRight.x + bottomRight.x - bottomLeft.x;
	const skewY = topLeft.y - topRight.y + bottomRight.y - bottomLeft.y;
	const determinant = right.x * bottom.y - bottom.x * right.y;
	const perspectiveX = (skewX * bottom.y - bottom.x * skewY) / determinant;
	const perspectiveY = (right.x * skewY - skewX * right.y) / determinant;
	return [
		(topRight.x * (1 + perspectiveX) - topLeft.x) / width,
		(bottomLeft.x * (1 + perspectiveY) - topLeft.x) / height,
		topLeft.x,
		(topRight.y * (1 + perspectiveX) - topLeft.y) / width,
		(bottomLeft.y * (1 + perspectiveY) - topLeft.y) / height,
		topLeft.y,
		perspectiveX / width,
		perspectiveY / height,
		1,
	];
}

export function invertHomography([a, b, c, d, e, f, g, h, i]: Homography): Homography {
	const adjugate = [
		[e * i - f * h, c * h - b * i, b * f - c * e],
		[f * g - d * i, a * i - c * g, c * d - a * f],
		[d * h - e * g, b * g - a * h, a * e - b * d],
	].flat();
	const determinant = a * adjugate[0] + b * adjugate[3] + c * adjugate[6];
	return adjugate.map((value) => value / determinant);
}
