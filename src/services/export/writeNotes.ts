import { listNotes } from "@/database/noteRepository";
import {
	formatMarkdownDocument,
	formatMarkdownSection,
	MARKDOWN_SEPARATOR,
} from "@/domain/export/markdown";
import type { DocumentLabels, Note } from "@/domain/export/note";
import { formatPlainText, PLAIN_TEXT_SEPARATOR } from "@/domain/export/plainText";
import type { ExportJob, ExportSummary } from "./exportJob";

const BATCH_SIZE = 100;

async function getDocumentTitle({ database, entryIds, labels }: ExportJob): Promise<string> {
	if (entryIds.length > 1) return labels.collectionTitle;
	const [note] = await listNotes(database, entryIds);
	if (!note) throw new Error(`Entry "${entryIds[0]}" does not exist`);
	return note.title;
}

/** Writes all the entries to one file, holding only a batch of them in memory. */
async function writeNotes(
	job: ExportJob,
	formatNote: (note: Note, labels: DocumentLabels) => string,
	separator: string,
): Promise<ExportSummary> {
	const { database, entryIds, labels } = job;
	await job.createFile(await getDocumentTitle(job), 0, async (writeBytes) => {
		let noteCount = 0;
		for (let start = 0; start < entryIds.length; start += BATCH_SIZE) {
			await job.reportProgress(start);
			let text = "";
			for (const note of await listNotes(database, entryIds.slice(start, start + BATCH_SIZE))) {
				text += (noteCount++ > 0 ? separator : "") + formatNote(note, labels);
			}
			await writeBytes(new TextEncoder().encode(text));
		}
	});
	return { missingImageCount: 0 };
}

export function writePlainText(job: ExportJob): Promise<ExportSummary> {
	return writeNotes(job, formatPlainText, PLAIN_TEXT_SEPARATOR);
}

export function writeMarkdown(job: ExportJob): Promise<ExportSummary> {
	const formatNote = job.entryIds.length === 1 ? formatMarkdownDocument : formatMarkdownSection;
	return writeNotes(job, formatNote, MARKDOWN_SEPARATOR);
}
