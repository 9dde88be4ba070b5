import { wrapText } from "./wrapText";

const wrapToTen = (text) => wrapText(text, 10, (piece) => Array.from(piece).length);

it("breaks between words", () => {
	expect(wrapToTen("call the plumber today")).toEqual(["call the", "plumber", "today"]);
});

it("breaks inside a word that is wider than a line", () => {
	expect(wrapToTen("a internationalisation")).toEqual(["a internat", "ionalisati", "on"]);
});

it("keeps an indent", () => {
	expect(wrapToTen("  milk")).toEqual(["  milk"]);
});

it("gives an empty paragraph one empty line", () => {
	expect(wrapToTen("")).toEqual([""]);
});
