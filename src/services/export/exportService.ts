import { v4 as createUuid } from "uuid";
import { type ExportFormat, exceedsLimit, FILE_TYPES } from "@/domain/export/exportFormats";
import { createFileNamer } from "@/domain/export/fileNames";
import type { DocumentLabels } from "@/domain/export/note";
import type { SharedFile } from "@/platform/system";
import type { EntryService } from "../entries/entryService";
import { CACHE_DIRECTORIES } from "../files/cacheDirectories";
import { writeStreamedFile } from "../files/writeStreamedFile";
import type { ServiceContext } from "../serviceContext";
import { createTask, type TaskOptions } from "../task";
import type { ExportJob, ExportSummary } from "./exportJob";
import { writeImages } from "./writeImages";
import { writeMarkdown, writePlainText } from "./writeNotes";
import { writePdf } from "./writePdf";

/** On Android the receiving app may still be reading a file after the share sheet has closed. */
const RETENTION_MS = 15 * 60_000;

const WRITER_BY_FORMAT: Record<ExportFormat, (job: ExportJob) => Promise<ExportSummary>> = {
	pdf: writePdf,
	jpeg: writeImages,
	text: writePlainText,
	markdown: writeMarkdown,
};

export interface ExportRequest extends TaskOptions {
	format: ExportFormat;
	/** In the order of the output. At least one, and no more than `MAX_ENTRY_COUNTS` allows. */
	entryIds: readonly string[];
	labels: DocumentLabels;
}

export type ExportResult = ({ status: "shared" } & ExportSummary) | { status: "cancelled" };

export interface ExportService {
	/** Writes the files to the cache and opens the share sheet. A failure leaves no file behind. */
	shareEntries(request: ExportRequest): Promise<ExportResult>;
}

export function createExportService(
	context: ServiceContext,
	entryService: EntryService,
): ExportService {
	const { cacheFiles, shareSheet } = context.adapters;
	const closedAtByDirectory = new Map<string, number>();

	async function deleteExpiredDirectories(): Promise<void> {
		for (const [directory, closedAt] of closedAtByDirectory) {
			if (Date.now() - closedAt < RETENTION_MS) continue;
			closedAtByDirectory.delete(directory);
			await cacheFiles.deletePath(directory);
		}
	}

	async function writeAndShare(request: ExportRequest, directory: string): Promise<ExportResult> {
		const { format, entryIds, labels } = request;
		const { extension, mimeType } = FILE_TYPES[format];
		const createFileName = createFileNamer(extension, labels.fallbackFileName);
		const task = createTask(request);
		const reportProgress = (completedCount: number): Promise<void> =>
			task.yieldControl({ completedCount, totalCount: entryIds.length });
		const files: SharedFile[] = [];

		const summary = await WRITER_BY_FORMAT[format]({
			...context,
			entryService,
			entryIds,
			labels,
			reportProgress,
			async createFile(title, minByteCount, writeContent) {
				const fileName = createFileName(title);
				const path = `${directory}/${fileName}`;
				const result = await writeStreamedFile(cacheFiles, path, minByteCount, writeContent);
				files.push({ uri: cacheFiles.getUri(path), fileName, mimeType });
				return result;
			},
		});
		await reportProgress(entryIds.length);

		const outcome = await shareSheet.shareFiles(files);
		closedAtByDirectory.set(directory, Date.now());
		return outcome === "cancelled" ? { status: "cancelled" } : { status: "shared", ...summary };
	}

	return {
		async shareEntries(request) {
			const entryCount = request.entryIds.length;
			if (entryCount === 0 || exceedsLimit(request.format, entryCount)) {
				throw new RangeError(`Format "${request.format}" cannot hold ${entryCount} entryIds`);
			}
			await deleteExpiredDirectories();
			// A directory for each export keeps equal file names apart.
			const directory = `${CACHE_DIRECTORIES.exports}/${createUuid()}`;
			try {
				return await context.imageStore.withRetainedFiles(() => writeAndShare(request, directory));
			} catch (error) {
				await cacheFiles.deletePath(directory);
				if (request.signal?.aborted) return { status: "cancelled" };
				throw error;
			}
		},
	};
}
