import fc from "fast-check";
import { type ArchiveQuery, EMPTY_FILTER, type SearchResult } from "@/domain/archiveQuery";
import { ValidationError } from "@/domain/errors";
import type { EntryDetail } from "@/domain/models";
import { insertEntries } from "@/test/insertEntries";
import { searchNaively } from "@/test/naiveSearch";
import { readAllPages } from "@/test/searchPages";
import { openTestArchive } from "@/test/testArchive";
import type { Services } from "../startServices";

const WORDS =
	`milk rnilk MiLk mi lk dentist den tist dentsit Café cafe work vvork homework a q3 2041
	2O41 50% don’t dont Straße 开会 🎂 "or" passport pasaport corner comer clean dean`.split(/\s+/);

const word = fc.constantFrom(...WORDS);
const phrase = fc.array(word, { minLength: 1, maxLength: 4 }).map((words) => words.join(" "));
const entryFields = fc.record({ title: phrase, ocrText: phrase, createdAt: fc.nat(20) });
const queryTerm = fc.oneof(
	word,
	word.map((text) => `#${text}`),
	word.map((text) => Array.from(text).slice(1, 4).join("") || text),
);
const queryText = fc
	.array(queryTerm, { minLength: 1, maxLength: 4, size: "max" })
	.map((terms) => terms.join(" "));

async function readEntries({ database, entries }: Services) {
	const rows = await database.query<{ id: string }>(
		"SELECT id FROM entries ORDER BY created_at DESC, recency_key DESC",
	);
	return (await Promise.all(rows.map(({ id }) => entries.getEntry(id)))) as EntryDetail[];
}

/** The operands of a random operation. An id is "missing" when the archive has none of its kind. */
async function selectOperands(services: Services, seed: number) {
	const pickId = (items: { id: string }[], offset = 0) =>
		items[(seed + offset) % items.length]?.id ?? "missing";
	const entries = await readEntries(services);
	const tags = await services.tags.listTags();
	return {
		entryId: pickId(entries),
		entryIds: entries.filter((_, index) => (seed >> index) % 2 === 1).map(({ id }) => id),
		categoryId: pickId(await services.categories.listCategories()),
		tagId: pickId(tags),
		otherTagId: pickId(tags, 1),
	};
}

type Operands = Awaited<ReturnType<typeof selectOperands>> & { name: string; text: string };

const OPERATIONS: Record<string, (services: Services, operands: Operands) => Promise<unknown>> = {
	insert: ({ database }, { name, text }) =>
		insertEntries(database, [{ title: name, ocrText: text, createdAt: text.length }]),
	editTitle: ({ entries }, { entryId, text }) => entries.editEntry(entryId, { title: text }),
	editTags: ({ entries }, { entryId, name }) => entries.editEntry(entryId, { tagNames: [name] }),
	recognize: ({ database }, { entryId, text }) =>
		database.runTransaction((transaction) =>
			transaction.run("UPDATE entries SET ocr_text = ? WHERE id = ?", [text, entryId]),
		),
	deleteEntries: ({ entries }, { entryIds }) => entries.deleteEntries(entryIds),
	addTag: ({ entries }, { entryIds, name }) => entries.addTags(entryIds, [name]),
	renameTag: ({ tags }, { tagId, name }) => tags.renameTag(tagId, name),
	mergeTags: ({ tags }, { tagId, otherTagId }) => tags.mergeTags(tagId, otherTagId),
	deleteTag: ({ tags }, { tagId }) => tags.deleteTag(tagId),
	async categorize({ categories, entries }, { entryIds, name }) {
		const { id } = await categories.createCategory({ name, colour: "#000000" });
		await entries.setCategory(entryIds, id);
	},
	renameCategory: ({ categories }, { categoryId, name }) =>
		categories.updateCategory(categoryId, { name, colour: "#000000" }),
	deleteCategory: ({ categories }, { categoryId }) => categories.deleteCategory(categoryId),
	restore: ({ database }, { text }) =>
		database.runTransaction(async (transaction) => {
			await transaction.run("CREATE TEMP TABLE restored AS SELECT * FROM entries");
			await transaction.run("UPDATE restored SET ocr_text = ?", [text]);
			await transaction.run("DELETE FROM entries");
			await transaction.run("INSERT INTO entries SELECT * FROM restored");
			await transaction.run("DROP TABLE restored");
		}),
	rollBack: ({ database }) =>
		database.runTransaction(async (transaction) => {
			await transaction.run("DELETE FROM entries");
			throw new ValidationError("titleEmpty");
		}),
};

const step = fc.record({
	operation: fc.constantFrom(...Object.keys(OPERATIONS)),
	seed: fc.nat(),
	name: word,
	text: phrase,
	query: fc.oneof(queryTerm, queryText),
});

async function expectNaiveResults(
	{ search }: Services,
	entries: EntryDetail[],
	query: ArchiveQuery,
) {
	const { exactIds, closeIds } = searchNaively(entries, query);
	const getId = ({ entry }: SearchResult) => entry.id;
	expect({
		exactIds: (await readAllPages(search.findExactMatches, query)).map(getId),
		closeIds: (await readAllPages(search.findCloseMatches, query)).map(getId),
		count: await search.countExactMatches(query),
		allIds: await search.listEntryIds(query),
	}).toEqual({ exactIds, closeIds, count: exactIds.length, allIds: [...exactIds, ...closeIds] });
}

describe("indexed search", () => {
	it("equals a naive search after each of a random sequence of changes", async () => {
		const initialEntries = fc.array(entryFields, { minLength: 8, maxLength: 20 });
		await fc.assert(
			fc.asyncProperty(initialEntries, fc.array(step, { minLength: 10 }), async (fields, steps) => {
				const { services } = await openTestArchive();
				await insertEntries(services.database, fields);
				for (const { operation, seed, name, text, query } of steps) {
					const operands = await selectOperands(services, seed);
					await OPERATIONS[operation](services, { ...operands, name, text }).catch((error) => {
						if (!(error instanceof ValidationError)) throw error;
					});
					const entries = await readEntries(services);
					const { categoryId, tagId } = operands;
					const queries: ArchiveQuery[] = [
						{ text: query, filter: EMPTY_FILTER },
						{ text: name, filter: EMPTY_FILTER },
						{ text: "e", filter: { category: { kind: "category", categoryId }, tagIds: [] } },
						{ text: name, filter: { category: { kind: "uncategorised" }, tagIds: [tagId] } },
					];
					for (const query of queries) await expectNaiveResults(services, entries, query);
				}
			}),
			{ seed: 1, numRuns: 8 },
		);
	});

	it("equals a naive search over many pages of common words", async () => {
		const { services } = await openTestArchive();
		const commonWord = fc.constantFrom("milk", "rnilk", "work", "a", "corner", "comer");
		const words = fc
			.array(commonWord, { minLength: 1, maxLength: 3 })
			.map((items) => items.join(" "));
		const fields = fc.sample(fc.record({ title: words, ocrText: words }), {
			seed: 1,
			numRuns: 1100,
		});
		const entryIds = (await insertEntries(services.database, fields)).map(({ id }) => id);
		await services.entries.addTags(entryIds.slice(0, 300), ["work"]);
		await services.entries.addTags(entryIds.slice(200, 500), ["ideas"]);
		await services.entries.editEntry(entryIds[0], { ocrText: "edited in place" });
		const entries = await readEntries(services);

		for (const text of ["milk", "corner work", "milk work a"]) {
			await expectNaiveResults(services, entries, { text, filter: EMPTY_FILTER });
		}
	});

	it("equals a naive search over arbitrary misreadings", async () => {
		const fragment = fc.constantFrom(
			..."m rn n d cl w vv u l i 1 | o 0 s 5 e t я 会 # - . '".split(" "),
			" ",
		);
		const mutation = fc.record({
			index: fc.nat(8),
			deleteCount: fc.nat(1),
			inserted: fc.array(fragment, { maxLength: 1 }),
		});
		const term = fc.array(
			fragment.filter((text) => text !== " "),
			{ minLength: 3, maxLength: 9 },
		);
		await fc.assert(
			fc.asyncProperty(
				term,
				fc.array(mutation, { minLength: 30, maxLength: 30 }),
				async (fragments, mutations) => {
					const { services } = await openTestArchive();
					const texts = mutations.map(({ index, deleteCount, inserted }) =>
						[
							...fragments.slice(0, index),
							...inserted,
							...fragments.slice(index + deleteCount),
						].join(""),
					);
					await insertEntries(
						services.database,
						texts.map((ocrText) => ({ ocrText })),
					);
					const query = { text: fragments.join(""), filter: EMPTY_FILTER };
					await expectNaiveResults(services, await readEntries(services), query);
				},
			),
			{ seed: 1, numRuns: 25 },
		);
	});
});
