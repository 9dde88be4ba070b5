import type { Size } from "@/domain/geometry/quad";

export interface PhotoPicker {
	/** Resolves to the URI of a temporary copy, or null when the user cancels. */
	pickPhoto(): Promise<string | null>;
}

export interface DecodedPhoto extends Size {
	/** An upright JPEG without metadata, or a PNG when the source may have transparency. */
	bytes: Uint8Array;
}

export interface PhotoDecoder {
	/** Decodes any format that the system knows, downsampling to `maxLongEdge`. Rejects otherwise. */
	decodePhoto(uri: string, maxLongEdge: number): Promise<DecodedPhoto>;
}
