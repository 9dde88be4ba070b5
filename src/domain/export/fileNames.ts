import { countCodePoints, truncateText } from "../text/characters";
import { cleanSingleLineText, createNameKey } from "../text/names";

/** File systems allow 255 bytes. The rest is for the extension, and a counter of ours or the receiver's. */
const MAX_BASE_NAME_BYTES = 230;

const PATH_SEPARATORS = /[/\\|]/g;
/** Reserved on FAT and Windows, unpaired surrogates, and controls that reorder the displayed name. */
const FORBIDDEN_CHARACTERS = /[:*?"<>\p{Cs}\u202A-\u202E\u2066-\u2069]/gu;
/** A leading dot hides the file, and a leading hyphen reads as a command-line option. */
const EDGE_PUNCTUATION = /^[.\s-]+|[.\s-]+$/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** iOS decomposes file names, which can triple their size. */
function countDecomposedBytes(text: string): number {
	return new TextEncoder().encode(text.normalize("NFD")).length;
}

function createBaseName(title: string): string {
	const safeTitle = title
		.replace(PATH_SEPARATORS, "-")
		.replace(FORBIDDEN_CHARACTERS, " ")
		// expo-file-system leaves square brackets unencoded, and java.net.URI rejects them in a path.
		.replaceAll("[", "(")
		.replaceAll("]", ")");
	let baseName = cleanSingleLineText(safeTitle);
	while (countDecomposedBytes(baseName) > MAX_BASE_NAME_BYTES) {
		baseName = truncateText(baseName, countCodePoints(baseName) - 1);
	}
	return baseName.replace(EDGE_PUNCTUATION, "").replace(WINDOWS_DEVICE_NAME, "$1_");
}

/**
 * Returns a function that turns a title into a file name. No two of its results are equal, even
 * on a file system that ignores case.
 */
export function createFileNamer(
	extension: string,
	fallbackName: string,
): (title: string) => string {
	const usedKeys = new Set<string>();
	return (title) => {
		const baseName = createBaseName(title) || fallbackName;
		let uniqueName = baseName;
		for (let counter = 2; usedKeys.has(createNameKey(uniqueName)); counter++) {
			uniqueName = `${baseName} (${counter})`;
		}
		usedKeys.add(createNameKey(uniqueName));
		return `${uniqueName}.${extension}`;
	};
}
