import type { Size } from "@/domain/geometry/quad";
import type { CandidateQuad } from "./candidateQuads";
import { getSignedDistance, type Line } from "./line";

interface Vector {
	readonly x: number;
	readonly y: number;
	readonly z: number;
}

/** A phone's main camera, as a fraction of the image's long edge. */
const FOCAL_LENGTH = 0.85;
/** Cosine of the board's corner angle that another lens or a cropped photo explains: 7°. */
const SKEW_TOLERANCE = 0.12;
/** Mild, because the focal length is a guess. */
const SKEW_PENALTY = 1;
/** Users aim at the board. Applies to the squared offset, so a small offset costs nothing. */
const OFFSET_PENALTY = 2.5;

function getCrossProduct(first: Vector, second: Vector): Vector {
	return {
		x: first.y * second.z - first.z * second.y,
		y: first.z * second.x - first.x * second.z,
		z: first.x * second.y - first.y * second.x,
	};
}

/** The direction in space of two parallel sides that project onto `first` and `second`. */
function getVanishingDirection(first: Line, second: Line, { width, height }: Size): Vector {
	const center = { x: width / 2, y: height / 2 };
	const focalLength = FOCAL_LENGTH * Math.max(width, height);
	const getPlaneNormal = (line: Line): Vector => ({
		x: -line.directionY,
		y: line.directionX,
		z: getSignedDistance(line, center) / focalLength,
	});
	const { x, y, z } = getCrossProduct(getPlaneNormal(first), getPlaneNormal(second));
	const length = Math.hypot(x, y, z);
	return { x: x / length, y: y / length, z: z / length };
}

/** Absolute cosine of the corner angle of the parallelogram that projects onto the quad. */
function measureSkew({ sides }: CandidateQuad, size: Size): number {
	const first = getVanishingDirection(sides[0].line, sides[2].line, size);
	const second = getVanishingDirection(sides[1].line, sides[3].line, size);
	return Math.abs(first.x * second.x + first.y * second.y + first.z * second.z);
}

/** From 0 to 1: whether `candidate` is a rectangle that the camera was aimed at. */
export function scorePose(candidate: CandidateQuad, size: Size): number {
	const { corners, borderCount } = candidate;
	const offsetX =
		(corners[0].x + corners[1].x + corners[2].x + corners[3].x) / 4 / size.width - 0.5;
	const offsetY =
		(corners[0].y + corners[1].y + corners[2].y + corners[3].y) / 4 / size.height - 0.5;
	// The image's border is not parallel to the side that it stands in for.
	const skew = borderCount > 0 ? 0 : measureSkew(candidate, size);
	return Math.exp(
		-OFFSET_PENALTY * (offsetX ** 2 + offsetY ** 2) -
			SKEW_PENALTY * Math.max(0, skew - SKEW_TOLERANCE),
	);
}
