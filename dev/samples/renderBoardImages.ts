import type { Size } from "@/domain/geometry/quad";
import { JPEG_QUALITY, THUMBNAIL_LONG_EDGE } from "@/domain/limits";
import type { WordBox } from "@/domain/models";
import { encodeCanvas } from "../standIns/browserBlobs";
import { drawBoard } from "./drawBoard";
import type { BoardDrawing } from "./sampleBoard";

/** Half of what the app stores, because every browser test waits for these images. */
const SAMPLE_LONG_EDGE = 1200;

export interface BoardImages extends Size {
	image: Blob;
	thumbnail: Blob;
	wordBoxes: WordBox[];
}

function getBoardSize(longEdge: number, isPortrait = false): Size {
	const shortEdge = (longEdge * 3) / 4;
	return isPortrait
		? { width: shortEdge, height: longEdge }
		: { width: longEdge, height: shortEdge };
}

export async function renderBoardImages({ lines, isPortrait }: BoardDrawing): Promise<BoardImages> {
	const size = getBoardSize(SAMPLE_LONG_EDGE, isPortrait);
	const board = drawBoard(lines, size);
	const smallBoard = drawBoard(lines, getBoardSize(THUMBNAIL_LONG_EDGE, isPortrait));
	const [image, thumbnail] = await Promise.all(
		[board, smallBoard].map(({ canvas }) => encodeCanvas(canvas, "image/jpeg", JPEG_QUALITY / 100)),
	);
	return { ...size, image, thumbnail, wordBoxes: board.wordBoxes };
}
