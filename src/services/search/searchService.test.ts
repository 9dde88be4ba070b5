import { type ArchiveFilter, EMPTY_FILTER } from "@/domain/archiveQuery";
import { MAX_QUERY_LENGTH } from "@/domain/search/parseSearchTerms";
import { insertEntries } from "@/test/insertEntries";
import { readMatchTitles } from "@/test/searchPages";
import { type EntryFixture, openTestArchive } from "@/test/testArchive";
import { SEARCH_PAGE_SIZE } from "./searchService";

const createQuery = (text: string, filter: Partial<ArchiveFilter> = {}) => ({
	text,
	filter: { ...EMPTY_FILTER, ...filter },
});

/** `fixtures` are oldest first. */
async function openArchiveWith(...fixtures: EntryFixture[]) {
	const { services, addEntry } = await openTestArchive();
	const entryIds = [];
	for (const fixture of fixtures) entryIds.push((await addEntry(fixture)).id);
	return { ...services, entryIds };
}

describe("order", () => {
	it("puts more words in the title first, then the newest", async () => {
		const { search } = await openArchiveWith(
			...["Oat milk", "Milk", "Older", "Newer"].map((title) => ({ title, ocrText: "oat milk" })),
		);

		const { titles } = await readMatchTitles(search, createQuery("milk oat"));

		expect(titles).toEqual(["Oat milk", "Milk", "Newer", "Older"]);
	});

	it("puts a close match in the title first, then the newest", async () => {
		const { search } = await openArchiveWith(
			...["Rnilk", "Older", "Newer"].map((title) => ({ title, ocrText: "rnilk" })),
		);

		const { closeTitles } = await readMatchTitles(search, createQuery("milk"));

		expect(closeTitles).toEqual(["Rnilk", "Newer", "Older"]);
	});
});

describe("paging", () => {
	it("offers no further page after exactly one page of matches", async () => {
		const { search, database } = await openArchiveWith();
		await insertEntries(database, Array(SEARCH_PAGE_SIZE).fill({ ocrText: "milk" }));

		const page = await search.findExactMatches(createQuery("milk"), null);

		expect([page.results.length, page.nextCursor]).toEqual([SEARCH_PAGE_SIZE, null]);
	});

	it("skips no match when one on an earlier page is deleted", async () => {
		const { search, database, entries } = await openArchiveWith();
		const inserted = await insertEntries(
			database,
			Array(SEARCH_PAGE_SIZE + 1).fill({ ocrText: "milk" }),
		);
		const firstPage = await search.findExactMatches(createQuery("milk"), null);
		await entries.deleteEntries([firstPage.results[0].entry.id]);

		const { results } = await search.findExactMatches(createQuery("milk"), firstPage.nextCursor);

		expect(results.map(({ entry }) => entry.id)).toEqual([inserted[0].id]);
	});
});

describe("a result", () => {
	const box = { x: 0.5, y: 0.25, width: 0.2, height: 0.1 };

	it("says where each word matched", async () => {
		const { search } = await openArchiveWith({
			title: "Weekend shop",
			ocrText: "eggs\nMilk",
			wordBoxes: [
				{ ...box, x: 0, text: "eggs" },
				{ ...box, text: "Milk" },
			],
			tagNames: ["food", "errands"],
			categoryName: "Home",
		});

		const { results } = await search.findExactMatches(createQuery("shop milk #err home"), null);

		expect(results).toMatchObject([
			{
				titleRanges: [{ start: 8, end: 12 }],
				snippet: { text: "eggs · Milk", ranges: [{ start: 7, end: 11 }] },
				boxes: [box],
				matchedTagNames: ["errands"],
				isCategoryMatched: true,
			},
		]);
	});

	it("highlights the misread word of a close match", async () => {
		const wordBoxes = [{ ...box, text: "rnilk" }];
		const { search } = await openArchiveWith({ ocrText: "rnilk", wordBoxes });

		const { results } = await search.findCloseMatches(createQuery("milk"), null);

		expect(results).toMatchObject([{ snippet: { ranges: [{ start: 0, end: 5 }] }, boxes: [box] }]);
	});

	it("highlights a word on the image after the user corrected it", async () => {
		const wordBoxes = [{ ...box, text: "rnilk" }];
		const { search } = await openArchiveWith({ ocrText: "milk", ocrEdited: true, wordBoxes });

		const { results } = await search.findExactMatches(createQuery("milk"), null);

		expect(results[0].boxes).toEqual([box]);
	});
});

describe("the query", () => {
	it("has no matches without a search term", async () => {
		const { search } = await openArchiveWith({ ocrText: "milk" });

		expect(await readMatchTitles(search, createQuery(" "))).toEqual({
			titles: [],
			closeTitles: [],
		});
		expect(await search.countExactMatches(createQuery(" "))).toBe(0);
	});

	it("may fill the length limit with distinct words", async () => {
		const words = Array.from({ length: 249 }, (_, index) => String.fromCodePoint(0x4e00 + index));
		const text = `${words.slice(2).join(" ")} window`;
		const { search } = await openArchiveWith({
			title: "Long",
			ocrText: text,
			tagNames: words.slice(0, 20),
		});

		expect(text).toHaveLength(MAX_QUERY_LENGTH);
		expect(await readMatchTitles(search, createQuery(text))).toEqual({
			titles: ["Long"],
			closeTitles: [],
		});
	});

	it("is refused past the length limit", async () => {
		const { search } = await openArchiveWith();

		await expect(
			search.findExactMatches(createQuery("a".repeat(MAX_QUERY_LENGTH + 1)), null),
		).rejects.toThrow("exceeds the limit of 500");
	});
});

describe("getListPosition", () => {
	const FIXTURES = [{ ocrText: "milk" }, { ocrText: "rent" }, { ocrText: "rnilk" }];

	it("steps through the grid, newest first", async () => {
		const { search, entryIds } = await openArchiveWith(...FIXTURES);

		expect(await search.getListPosition(createQuery(""), entryIds[1])).toEqual({
			index: 1,
			entryCount: 3,
			previousEntryId: entryIds[2],
			nextEntryId: entryIds[0],
		});
	});

	it("steps from the last exact match to the first close match", async () => {
		const { search, entryIds } = await openArchiveWith(...FIXTURES);

		expect(await search.getListPosition(createQuery("milk"), entryIds[0])).toEqual({
			index: 0,
			entryCount: 2,
			previousEntryId: null,
			nextEntryId: entryIds[2],
		});
	});

	it("is null for an entry that the filter excludes", async () => {
		const { search, entryIds } = await openArchiveWith({ categoryName: "Work" });
		const query = createQuery("", { category: { kind: "uncategorised" } });

		expect(await search.getListPosition(query, entryIds[0])).toBeNull();
	});

	it("is null once an edit takes the entry out of the results", async () => {
		const { search, entries, entryIds } = await openArchiveWith(...FIXTURES);
		await search.getListPosition(createQuery("milk"), entryIds[0]);

		await entries.editEntry(entryIds[0], { ocrText: "eggs" });

		expect(await search.getListPosition(createQuery("milk"), entryIds[0])).toBeNull();
	});
});
