export const IMAGE_HEADER_LENGTH = 8;

/** False for JPEG and HEIF, the formats that cameras write. */
export function mayHaveTransparency(header: Uint8Array): boolean {
	const signature = String.fromCharCode(...header);
	return !signature.startsWith("\xff\xd8") && !signature.startsWith("ftyp", 4);
}
