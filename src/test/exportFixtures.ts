import { readFileSync } from "node:fs";
import { createDocumentLabels } from "@/components/export/createDocumentLabels";
import type { ExportFormat } from "@/domain/export/exportFormats";
import type { Note } from "@/domain/export/note";
import type { Entry } from "@/domain/models";
import { createI18n } from "@/i18n/createI18n";
import type { TestAdapters } from "./testAdapters";
import type { TestArchive } from "./testArchive";

export const DOCUMENT_LABELS = createDocumentLabels(createI18n().t);

export function createNoteFixture(overrides: Partial<Note> = {}): Note {
	return {
		title: "Board",
		createdAt: new Date(2027, 0, 9, 18, 42).getTime(),
		ocrText: "",
		categoryName: null,
		tagNames: [],
		summaryText: null,
		todos: [],
		...overrides,
	};
}

/** Makes a Chinese font stand in for the phone's system fonts. */
export function addChineseFallbackFont({ graphics: { Skia }, pdfFonts }: TestAdapters): void {
	pdfFonts.loadFallbackFonts = async () => {
		const bytes = readFileSync(
			require.resolve("@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf"),
		);
		const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(bytes));
		if (!typeface) throw new Error("Skia could not parse Noto Sans SC");
		const provider = Skia.TypefaceFontProvider.Make();
		provider.registerFont(typeface, "Noto Sans SC");
		return provider;
	};
}

/** Exports `entries` and returns the content of the last shared file. */
export async function exportFile(
	{ services, adapters }: TestArchive,
	format: ExportFormat,
	entries: readonly Entry[],
): Promise<Buffer> {
	const entryIds = entries.map(({ id }) => id);
	await services.exports.shareEntries({ format, entryIds, labels: DOCUMENT_LABELS });
	return Buffer.from(adapters.readUri(adapters.sharedFiles[adapters.sharedFiles.length - 1].uri));
}
