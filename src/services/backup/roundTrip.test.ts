import { randomBytes } from "node:crypto";
import fc from "fast-check";
import { EMPTY_FILTER } from "@/domain/archiveQuery";
import { ENHANCE_MODES } from "@/domain/models";
import {
	CATEGORY_NAME_RULE,
	OCR_TEXT_RULE,
	TAG_NAME_RULE,
	TITLE_RULE,
	TODO_RULE,
	validateText,
} from "@/domain/validation";
import {
	addAiResults,
	createBackupBytes,
	openArchiveWith,
	readArchiveContents,
	restoreBytes,
	rewriteBackup,
} from "@/test/backupFixtures";
import { readAllPages } from "@/test/searchPages";
import { openTestArchive } from "@/test/testArchive";

const WORDS = ["milk", "Café", "Straße", "会议", "it's", '"quoted"', "back\\slash", "100%"];

/** Ordinary words, any characters, or the longest text that `rule` allows, in astral characters. */
function createTextArbitrary(rule) {
	return fc
		.oneof(
			fc.subarray(WORDS, { maxLength: 3 }).map((words) => words.join(" ")),
			fc.string({ unit: "binary", maxLength: 20 }),
			fc.constant("😀".repeat(rule.maxLength)),
		)
		.map(rule.cleanText)
		.filter((text) => validateText(rule, text) === null);
}

const fraction = fc.nat(1000).map((thousandths) => thousandths / 1000);
const imageBytes = fc.option(fc.uint8Array({ maxLength: 300 }), { freq: 8 });

const entryArbitrary = fc.record({
	fields: fc.record({
		title: createTextArbitrary(TITLE_RULE),
		titleEdited: fc.boolean(),
		ocrText: createTextArbitrary(OCR_TEXT_RULE),
		// Recognition would change a pending entry after the restore.
		ocrStatus: fc.constantFrom("done", "failed", "empty"),
		ocrEdited: fc.boolean(),
		enhanceMode: fc.constantFrom(...ENHANCE_MODES),
		createdAt: fc.oneof(fc.constant(1.8e12), fc.integer({ min: 0, max: 4e12 })),
		wordBoxes: fc.array(
			fc.record({
				text: fc.constantFrom(...WORDS),
				x: fraction,
				y: fraction,
				width: fraction,
				height: fraction,
			}),
			{ maxLength: 3 },
		),
		categoryName: fc.option(createTextArbitrary(CATEGORY_NAME_RULE)),
		tagNames: fc.array(createTextArbitrary(TAG_NAME_RULE), { maxLength: 20 }),
	}),
	image: imageBytes,
	thumbnail: imageBytes,
	summary: fc.option(fc.string({ unit: "grapheme" }), { freq: 2 }),
	todos: fc.array(fc.record({ text: createTextArbitrary(TODO_RULE), done: fc.boolean() }), {
		maxLength: 4,
	}),
});

async function createArchive(entries) {
	const archive = await openTestArchive();
	const { files } = archive.adapters.documentFiles;
	const setFile = (path, bytes) => (bytes ? files.set(path, bytes) : files.delete(path));
	for (const { fields, image, thumbnail, summary, todos } of entries) {
		const { id, imagePath, thumbPath } = await archive.addEntry(fields);
		setFile(imagePath, image);
		setFile(thumbPath, thumbnail);
		if (summary !== null) await addAiResults(archive, id, summary, todos);
	}
	return archive;
}

async function searchEveryWord({ services }) {
	const results = [];
	for (const text of [...WORDS, "😀"]) {
		const matches = await readAllPages(services.search.findExactMatches, {
			text,
			filter: EMPTY_FILTER,
		});
		results.push(
			matches.map((match) => ({ ...match, entry: { ...match.entry, thumbPath: null } })),
		);
	}
	return results;
}

it("restores any archive with equal records, image bytes and search results", async () => {
	await fc.assert(
		fc.asyncProperty(fc.array(entryArbitrary, { maxLength: 6 }), async (entries) => {
			const source = await createArchive(entries);
			const target = await openArchiveWith("Old milk");
			await restoreBytes(target, await createBackupBytes(source));
			expect(await readArchiveContents(target)).toEqual(await readArchiveContents(source));
			expect(await searchEveryWord(target)).toEqual(await searchEveryWord(source));
		}),
		{ seed: 6, numRuns: 25 },
	);
}, 120_000);

it("restores more entries than fit in one page of the snapshot, in the same order", async () => {
	const source = await openTestArchive();
	for (let index = 0; index < 201; index++) {
		await source.addEntry({ title: `Board ${index}`, createdAt: 1.8e12 });
	}
	const target = await openTestArchive();
	const { addedEntryCount } = await restoreBytes(target, await createBackupBytes(source));
	expect(addedEntryCount).toBe(201);
	expect(await readArchiveContents(target)).toEqual(await readArchiveContents(source));
});

it.each([
	["stored", (bytes) => bytes],
	["deflated", (bytes) => rewriteBackup(bytes, () => {})],
])("restores a %s image and manifest that span several reads", async (_kind, repack) => {
	const source = await openTestArchive();
	const { id, imagePath } = await source.addEntry();
	const image = randomBytes(1_200_000);
	await source.adapters.documentFiles.writeBytes(imagePath, image);
	const summaryText = "é会😀".repeat(150_000);
	await addAiResults(source, id, summaryText, []);

	const target = await openTestArchive();
	await restoreBytes(target, await repack(await createBackupBytes(source)));
	const { entries, aiResults } = await readArchiveContents(target);
	expect(image.equals(entries[0].image)).toBe(true);
	expect(aiResults[0].summaryText).toBe(summaryText);
});
