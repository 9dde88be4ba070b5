import { createGridItems, getColumnCount } from "./gridItems";

const ENTRIES = [
	{ id: "a", createdAt: new Date(2027, 0, 9).getTime() },
	{ id: "b", createdAt: new Date(2027, 0, 1).getTime() },
	{ id: "c", createdAt: new Date(2026, 0, 31).getTime() },
];

const listTypes = (items) => items.map((item) => item.type);

describe("createGridItems", () => {
	it("starts each month of each year with a heading", () => {
		expect(listTypes(createGridItems(ENTRIES, true))).toEqual([
			"month",
			"entry",
			"entry",
			"month",
			"entry",
		]);
	});

	it("gives no heading to a first month that is only partly loaded", () => {
		expect(listTypes(createGridItems(ENTRIES, false))).toEqual([
			"entry",
			"entry",
			"month",
			"entry",
		]);
	});
});

describe("getColumnCount", () => {
	it.each([
		[320, 2],
		[430, 2],
		[820, 4],
	])("fits a %i pt window with %i columns", (width, expected) => {
		expect(getColumnCount(width)).toBe(expected);
	});
});
