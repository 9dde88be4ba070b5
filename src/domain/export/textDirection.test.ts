import { convertToVisualOrder, isRightToLeftParagraph } from "./textDirection";

it.each([
	["1. שלום world", true],
	["hello שלום", false],
	["123", false],
])("takes the direction of %j from its first letter", (paragraph, isRightToLeft) => {
	expect(isRightToLeftParagraph(paragraph)).toBe(isRightToLeft);
});

it("reverses right-to-left letters but not the number among them", () => {
	expect(convertToVisualOrder("\u05D0\u05D1-12.5")).toBe("12.5-\u05D1\u05D0");
});
