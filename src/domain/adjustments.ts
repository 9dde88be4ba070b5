import type { Quad } from "./geometry/quad";
import type { EnhanceMode } from "./models";

export interface Crop {
	/** In fractions of the unrotated photo. */
	corners: Quad;
	/** Clockwise. Any integer from 0. */
	quarterTurns: number;
}

/** The user's choices on Adjust. */
export interface Adjustments extends Pick<Crop, "quarterTurns"> {
	/** Null selects the detected corners. */
	corners: Quad | null;
	enhanceMode: EnhanceMode;
}
