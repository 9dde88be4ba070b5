import { FALLBACK_CORNERS, isValidCrop } from "@/domain/geometry/cropCorners";
import type { Quad } from "@/domain/geometry/quad";
import type { Graphics } from "@/platform/graphics";
import { detectBoard } from "./detectBoard";
import { readDownscaledPixels } from "./readDownscaledPixels";
import type { ScanSource } from "./renderScan";
import { copyToRaster, decodeImage, withDisposal } from "./skiaImages";

/** Twice the size of the flattened board that previews use, since a board rarely fills the photo. */
const REDUCED_LONG_EDGE = 1024;

/** Holds no Skia object, so it needs no disposal. */
export interface AnalyzedPhoto extends ScanSource {
	isBoardFound: boolean;
	/** The board's corners, or an inset from the photo's edges. */
	suggestedCorners: Quad;
}

export function analyzePhoto(graphics: Graphics, bytes: Uint8Array): AnalyzedPhoto {
	return withDisposal((track) => {
		const photo = track(copyToRaster(track(decodeImage(graphics, bytes))));
		const corners = detectBoard(graphics, photo);
		const isBoardFound = corners !== null && isValidCrop(corners);
		return {
			bytes,
			reducedPhoto: readDownscaledPixels(graphics, photo, REDUCED_LONG_EDGE),
			isBoardFound,
			suggestedCorners: isBoardFound ? corners : FALLBACK_CORNERS,
		};
	});
}
