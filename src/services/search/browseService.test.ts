import { EMPTY_FILTER, type GridPage } from "@/domain/archiveQuery";
import { insertEntries } from "@/test/insertEntries";
import { openTestArchive } from "@/test/testArchive";
import { GRID_PAGE_SIZE } from "./browseService";

const listTitles = (page: GridPage) => page.entries.map(({ title }) => title);

const JANUARY = new Date(2027, 0, 1).getTime();
const DECEMBER = new Date(2026, 11, 1).getTime();
const OCTOBER = new Date(2026, 9, 1).getTime();

async function openArchiveOverMonths() {
	const { services } = await openTestArchive();
	const entries = await insertEntries(services.database, [
		{ title: "January", createdAt: JANUARY },
		{ title: "Early December", createdAt: DECEMBER },
		{ title: "Late December", createdAt: JANUARY - 1 },
		{ title: "October", createdAt: OCTOBER + 1 },
	]);
	return { ...services, entryIds: entries.map(({ id }) => id) };
}

describe("getGridPage", () => {
	it("has no entries and no cursors in an empty archive", async () => {
		const { services } = await openTestArchive();

		expect(await services.browse.getGridPage(EMPTY_FILTER, null)).toEqual({
			entries: [],
			olderCursor: null,
			newerCursor: null,
		});
	});

	it("gives each card its category and its tags in the order they were added", async () => {
		const { services, addEntry } = await openTestArchive();
		const { id, thumbPath } = await addEntry({ categoryName: "Work", tagNames: ["zoo", "art"] });

		const { entries } = await services.browse.getGridPage(EMPTY_FILTER, null);

		expect(entries).toMatchObject([
			{ id, thumbPath, category: { name: "Work" }, tagNames: ["zoo", "art"] },
		]);
	});

	it("pages through entries of the same millisecond without a gap or a repeat", async () => {
		const { browse, database } = (await openTestArchive()).services;
		const titles = Array.from({ length: GRID_PAGE_SIZE * 2 }, (_, index) => `Board ${index}`);
		await insertEntries(
			database,
			titles.map((title) => ({ title })),
		);

		const firstPage = await browse.getGridPage(EMPTY_FILTER, null);
		const secondPage = await browse.getGridPage(EMPTY_FILTER, firstPage.olderCursor);

		expect([firstPage, secondPage].flatMap(listTitles)).toEqual(titles.reverse());
		expect(secondPage.olderCursor).toBeNull();
	});

	it("keeps the entries that have every tag of the filter", async () => {
		const { services, addEntry } = await openTestArchive();
		await addEntry({ title: "Both", tagNames: ["q1", "sprint"] });
		await addEntry({ title: "One", tagNames: ["q1"] });
		const tagIds = (await services.tags.listTags()).map(({ id }) => id);

		const page = await services.browse.getGridPage({ ...EMPTY_FILTER, tagIds }, null);

		expect(listTitles(page)).toEqual(["Both"]);
	});
});

describe("listMonths", () => {
	it("counts entries by local month and leaves out empty months", async () => {
		const { browse } = await openArchiveOverMonths();

		expect(await browse.listMonths(EMPTY_FILTER)).toMatchObject([
			{ startsAt: JANUARY, entryCount: 1 },
			{ startsAt: DECEMBER, entryCount: 2 },
			{ startsAt: OCTOBER, entryCount: 1 },
		]);
	});

	it("jumps to a month's newest entry", async () => {
		const { browse } = await openArchiveOverMonths();
		const [, december] = await browse.listMonths(EMPTY_FILTER);

		const page = await browse.getGridPage(EMPTY_FILTER, december.cursor);

		expect(listTitles(page)).toEqual(["Late December", "Early December", "October"]);
	});

	it("pages back to newer entries after a jump", async () => {
		const { browse } = await openArchiveOverMonths();
		const [, , october] = await browse.listMonths(EMPTY_FILTER);
		const { newerCursor } = await browse.getGridPage(EMPTY_FILTER, october.cursor);

		const page = await browse.getGridPage(EMPTY_FILTER, newerCursor);

		expect(listTitles(page)).toEqual(["January", "Late December", "Early December"]);
		expect(page.newerCursor).toBeNull();
	});

	it("leads back to newer entries from a month that has been emptied", async () => {
		const { browse, entries, entryIds } = await openArchiveOverMonths();
		const [, , october] = await browse.listMonths(EMPTY_FILTER);
		await entries.deleteEntries([entryIds[3]]);

		const { newerCursor } = await browse.getGridPage(EMPTY_FILTER, october.cursor);

		expect(newerCursor).toMatchObject({ direction: "newer" });
	});
});

describe("getEntrySummaries", () => {
	it("keeps the order of the ids and skips unknown ones", async () => {
		const { browse, entryIds } = await openArchiveOverMonths();

		const summaries = await browse.getEntrySummaries([entryIds[3], "unknown", entryIds[0]]);

		expect(summaries.map(({ title }) => title)).toEqual(["October", "January"]);
	});
});
