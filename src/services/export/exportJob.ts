import type { DocumentLabels } from "@/domain/export/note";
import type { Entry, EntryDetail } from "@/domain/models";
import type { FileStorage, FileWriter } from "@/platform/fileStorage";
import type { EntryService } from "../entries/entryService";
import type { ServiceContext } from "../serviceContext";

/** What the writer of one format is given. */
export interface ExportJob extends ServiceContext {
	entryService: EntryService;
	entryIds: readonly string[];
	labels: DocumentLabels;
	/** Creates a file to share, named after `title`. It refuses early when `minByteCount` will not fit. */
	createFile<Result>(
		title: string,
		minByteCount: number,
		writeContent: (writeBytes: FileWriter["write"]) => Promise<Result>,
	): Promise<Result>;
	/** Lets the interface update. Rejects once the export is cancelled. */
	reportProgress(completedCount: number): Promise<void>;
}

export interface ExportSummary {
	missingImageCount: number;
}

export class MissingImagesError extends Error {
	override name = "MissingImagesError";
}

/** Entries that no longer exist are left out. */
export async function readEntries({ entryService, entryIds }: ExportJob): Promise<EntryDetail[]> {
	const entries = await Promise.all(entryIds.map((entryId) => entryService.getEntry(entryId)));
	const existingEntries = entries.filter((entry) => entry !== null);
	if (existingEntries.length === 0) throw new Error("None of entryIds exists");
	return existingEntries;
}

/** Resolves to null when the file is missing or empty. */
export async function readImage(
	documentFiles: FileStorage,
	{ imagePath }: Entry,
): Promise<Uint8Array | null> {
	return (await documentFiles.getSize(imagePath)) ? documentFiles.readBytes(imagePath) : null;
}
