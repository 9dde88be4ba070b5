import { MAX_PDF_PAGE_COUNT } from "../limits";

export const EXPORT_FORMATS = ["pdf", "jpeg", "text", "markdown"] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const FILE_TYPES: Record<ExportFormat, { extension: string; mimeType: string }> = {
	pdf: { extension: "pdf", mimeType: "application/pdf" },
	jpeg: { extension: "jpg", mimeType: "image/jpeg" },
	text: { extension: "txt", mimeType: "text/plain" },
	markdown: { extension: "md", mimeType: "text/markdown" },
};

/** Android passes every shared URI in one size-limited transaction. */
const MAX_SHARED_IMAGE_COUNT = 100;

/** The most entries that one export can hold. The other formats have no limit. */
export const MAX_ENTRY_COUNTS = { pdf: MAX_PDF_PAGE_COUNT, jpeg: MAX_SHARED_IMAGE_COUNT };
export type LimitedFormat = keyof typeof MAX_ENTRY_COUNTS;

export function exceedsLimit(format: ExportFormat, entryCount: number): format is LimitedFormat {
	return (format === "pdf" || format === "jpeg") && entryCount > MAX_ENTRY_COUNTS[format];
}

export interface ExportPart {
	/** Counts from 1. */
	number: number;
	/** Indexes into the selected entries; `end` is exclusive. */
	start: number;
	end: number;
}

/** Divides `entryCount` entries into the fewest parts that `format` can hold. */
export function splitIntoParts(format: LimitedFormat, entryCount: number): ExportPart[] {
	const maxEntryCount = MAX_ENTRY_COUNTS[format];
	return Array.from({ length: Math.ceil(entryCount / maxEntryCount) }, (_, index) => ({
		number: index + 1,
		start: index * maxEntryCount,
		end: Math.min((index + 1) * maxEntryCount, entryCount),
	}));
}
