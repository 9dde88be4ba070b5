import { v4 as createUuid } from "uuid";
import { findCategoryByName } from "@/database/categoryRepository";
import { insertEntry } from "@/database/entryRepository";
import { CATEGORY_COLOUR_PRESETS } from "@/domain/categoryColours";
import type { Entry } from "@/domain/models";
import type { Graphics } from "@/platform/graphics";
import { createImagePaths } from "@/services/files/imageStore";
import { type Services, startServices } from "@/services/startServices";
import { createTestAdapters, type TestAdapters } from "./testAdapters";

export interface EntryFixture extends Partial<Entry> {
	tagNames?: string[];
	categoryName?: string | null;
}

export interface TestArchive {
	adapters: TestAdapters;
	services: Services;
	/** Stores an entry with real JPEG files. By default each is one minute newer than the last. */
	addEntry(fixture?: EntryFixture): Promise<Entry>;
}

const FIRST_CREATED_AT = new Date(2027, 0, 9, 12).getTime();

export function createEntryFixture(overrides: Partial<Entry> = {}): Entry {
	return {
		id: createUuid(),
		title: "Board",
		titleEdited: false,
		...createImagePaths(),
		width: 40,
		height: 30,
		enhanceMode: "whiteboard",
		categoryId: null,
		ocrText: "",
		ocrStatus: "done",
		ocrEdited: false,
		wordBoxes: [],
		createdAt: FIRST_CREATED_AT,
		updatedAt: FIRST_CREATED_AT,
		...overrides,
	};
}

export function createBlankJpeg(graphics: Graphics, width: number, height: number): Uint8Array {
	const surface = graphics.Skia.Surface.Make(width, height);
	if (!surface) throw new Error(`Cannot create a ${width} × ${height} surface`);
	surface.getCanvas().clear(graphics.Skia.Color("white"));
	const image = surface.makeImageSnapshot();
	const bytes = image.encodeToBytes(graphics.ImageFormat.JPEG, 80);
	image.dispose();
	surface.dispose();
	return bytes;
}

/** Starts the app's services on `adapters`. */
export async function openTestArchive(
	adapters: TestAdapters = createTestAdapters(),
): Promise<TestArchive> {
	const services = await startServices(adapters);
	let addedCount = 0;

	async function findOrCreateCategoryId(name: string): Promise<string> {
		const category =
			(await findCategoryByName(services.database, name)) ??
			(await services.categories.createCategory({ name, colour: CATEGORY_COLOUR_PRESETS[0] }));
		return category.id;
	}

	async function addEntry({
		tagNames,
		categoryName,
		...fields
	}: EntryFixture = {}): Promise<Entry> {
		const entry = createEntryFixture({
			createdAt: FIRST_CREATED_AT + 60_000 * addedCount++,
			categoryId: categoryName ? await findOrCreateCategoryId(categoryName) : null,
			...fields,
		});
		const jpeg = createBlankJpeg(adapters.graphics, entry.width, entry.height);
		await adapters.documentFiles.writeBytes(entry.imagePath, jpeg);
		await adapters.documentFiles.writeBytes(entry.thumbPath, jpeg);
		await services.database.runTransaction((transaction) => insertEntry(transaction, entry));
		if (tagNames) await services.entries.addTags([entry.id], tagNames);
		return entry;
	}

	return { adapters, services, addEntry };
}
