import type { Size } from "./geometry/quad";

/** Row-major RGBA, 8 bits per channel. */
export interface PixelImage extends Size {
	pixels: Uint8Array;
}
