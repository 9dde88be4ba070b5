import fc from "fast-check";
import { createFileNamer } from "./fileNames";

const createFileName = (title) => createFileNamer("pdf", "Scan")(title);

it.each([
	["Sprint plan", "Sprint plan.pdf"],
	["3/4 plan: v2?", "3-4 plan v2.pdf"],
	["..", "Scan.pdf"],
	["../../notes", "notes.pdf"],
	[".hidden", "hidden.pdf"],
	["[WIP] plan", "(WIP) plan.pdf"],
	["CON", "CON_.pdf"],
	["Łódź 🎉", "Łódź 🎉.pdf"],
	["a\u202Egpj", "a gpj.pdf"],
])("names the title %j %j", (title, expectedName) => {
	expect(createFileName(title)).toBe(expectedName);
});

it("keeps the start of 120 Chinese characters", () => {
	expect(createFileName("会议".repeat(60))).toBe(`${"会议".repeat(38)}.pdf`);
});

it("numbers titles that differ only in case", () => {
	const titles = ["Plan", "plan", "Plan (2)"];
	const fileNames = titles.map(createFileNamer("jpg", "Scan"));
	expect(fileNames).toEqual(["Plan.jpg", "plan (2).jpg", "Plan (2) (2).jpg"]);
});

it("gives any title a valid name of at most 255 bytes, composed or not", () => {
	const titles = fc.string({ unit: "binary", minLength: 1, maxLength: 120, size: "max" });
	const property = fc.property(titles, (title) => {
		const fileName = createFileName(title);
		expect(fileName).toMatch(/^(?![. ])[^/\\:*?"<>|\p{Cc}]+\.pdf$/u);
		expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
		expect(Buffer.byteLength(fileName.normalize("NFD"))).toBeLessThanOrEqual(255);
	});
	fc.assert(property, { seed: 1, examples: [["한".repeat(120)], ["🎉".repeat(120)]] });
});
