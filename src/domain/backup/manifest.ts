import { z } from "zod";
import {
	MAX_CATEGORY_NAME_LENGTH,
	MAX_OCR_TEXT_LENGTH,
	MAX_TAG_NAME_LENGTH,
	MAX_TITLE_LENGTH,
	MAX_TODO_LENGTH,
} from "../limits";
import { AI_RESULT_KINDS, ENHANCE_MODES, type Entry, OCR_STATUSES } from "../models";
import { type PackedWordBox, packWordBox, unpackWordBox } from "../recognition/packedWordBox";

export const FORMAT_VERSION = 1;
export const MANIFEST_FILE_NAME = "manifest.json";

/** The database multiplies `createdAt` by 1,000, and the product must be a safe integer. */
const MAX_TIMESTAMP = 9e12;
const MAX_ID_LENGTH = 64;

function isWordBox(value: unknown): boolean {
	return (
		Array.isArray(value) &&
		value.length === 5 &&
		value.every((item, index) => (index === 0 ? typeof item === "string" : Number.isFinite(item)))
	);
}

/** Word boxes are most of a manifest, and `z.tuple` would copy each one. */
const wordBoxesSchema = z.custom<PackedWordBox[]>(
	(value) => Array.isArray(value) && value.every(isWordBox),
);
const idSchema = z.string().min(1).max(MAX_ID_LENGTH);
const timestampSchema = z.int().min(-MAX_TIMESTAMP).max(MAX_TIMESTAMP);

/** zod's `max` counts code points, as the archive's limits do. */
export const RECORD_SCHEMAS = {
	categories: z.object({
		id: idSchema,
		name: z.string().max(MAX_CATEGORY_NAME_LENGTH).min(1),
		colour: z.string().regex(/^#[0-9a-f]{6}$/i),
		sortOrder: z.int32(),
	}),
	tags: z.object({ id: idSchema, name: z.string().max(MAX_TAG_NAME_LENGTH).min(1) }),
	entries: z.object({
		id: idSchema,
		title: z.string().max(MAX_TITLE_LENGTH).min(1),
		titleEdited: z.boolean(),
		imagePath: z.string(),
		thumbPath: z.string(),
		width: z.int().positive(),
		height: z.int().positive(),
		enhanceMode: z.enum(ENHANCE_MODES),
		categoryId: idSchema.nullable(),
		ocrText: z.string().max(MAX_OCR_TEXT_LENGTH),
		ocrStatus: z.enum(OCR_STATUSES),
		ocrEdited: z.boolean(),
		wordBoxes: wordBoxesSchema,
		createdAt: timestampSchema,
		updatedAt: timestampSchema,
	}),
	entryTags: z.object({ entryId: idSchema, tagId: idSchema }),
	aiResults: z
		.object({
			id: idSchema,
			entryId: idSchema,
			kind: z.enum(AI_RESULT_KINDS),
			summaryText: z.string().nullable(),
			status: z.literal("done"),
			edited: z.boolean(),
			createdAt: timestampSchema,
		})
		.refine(({ kind, summaryText }) => (kind === "summary") === (summaryText !== null)),
	todos: z.object({
		id: idSchema,
		aiResultId: idSchema,
		text: z.string().max(MAX_TODO_LENGTH).min(1),
		done: z.boolean(),
		position: z.int(),
	}),
	images: z.object({ name: z.string(), size: z.int().nonnegative(), crc32: z.uint32() }),
	missingImages: z.string(),
};

export const headerSchema = z.object({
	formatVersion: z.literal(FORMAT_VERSION),
	createdAt: timestampSchema,
	appVersion: z.string(),
	entryCount: z.int().nonnegative(),
});

export type ListName = keyof typeof RECORD_SCHEMAS;
type ManifestLists = { [Name in ListName]: z.infer<(typeof RECORD_SCHEMAS)[Name]>[] };

export type Manifest = z.infer<typeof headerSchema> & ManifestLists;
export type ManifestEntry = Manifest["entries"][number];
export type ManifestImage = Manifest["images"][number];

/** The part of the manifest that is known before any image has been read. */
export type ArchiveSnapshot = Omit<Manifest, "images" | "missingImages">;

export function convertToManifestEntry(entry: Entry): ManifestEntry {
	return { ...entry, wordBoxes: entry.wordBoxes.map(packWordBox) };
}

export function convertFromManifestEntry(entry: ManifestEntry): Entry {
	return { ...entry, wordBoxes: entry.wordBoxes.map(unpackWordBox) };
}

export function listImageNames(entry: Pick<Entry, "imagePath" | "thumbPath">): string[] {
	return [entry.imagePath, entry.thumbPath];
}

export function countEntriesWithMissingImages({ entries, missingImages }: Manifest): number {
	const missingNames = new Set(missingImages);
	return entries.filter((entry) => listImageNames(entry).some((name) => missingNames.has(name)))
		.length;
}
