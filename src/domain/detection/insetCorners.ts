import { mapCorners } from "@/domain/geometry/cropCorners";
import type { Quad } from "@/domain/geometry/quad";
import type { CandidateQuad } from "./candidateQuads";
import { intersectLines, type Line } from "./line";
import type { SideLine } from "./sideLines";

/** In pixels. A crop along the middle of a blurred edge would leave a dark rim in the scan. */
const EDGE_INSET = 0.4;

function insetLine({ x, y, directionX, directionY, isImageBorder }: SideLine): Line {
	const inset = isImageBorder ? 0 : EDGE_INSET;
	return { x: x - directionY * inset, y: y + directionX * inset, directionX, directionY };
}

/** The corners of `candidate`, just inside its edges. */
export function getInsetCorners({ corners, sides }: CandidateQuad): Quad {
	const lines = sides.map(({ line }) => insetLine(line));
	return mapCorners(corners, (_corner, index) =>
		intersectLines(lines[(index + 3) % 4], lines[index]),
	);
}
