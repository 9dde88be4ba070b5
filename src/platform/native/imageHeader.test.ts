import { mayHaveTransparency } from "./imageHeader";

describe("mayHaveTransparency", () => {
	it.each([
		["JPEG", "\xff\xd8\xff\xe1\x00\x10Ex"],
		["HEIC", "\x00\x00\x00\x18ftyp"],
	])("is false for %s", (_format, header) => {
		expect(mayHaveTransparency(Buffer.from(header, "latin1"))).toBe(false);
	});

	it.each([
		["PNG", "\x89PNG\r\n\x1a\n"],
		["WebP", "RIFF\x24\x00\x00\x00"],
	])("is true for %s", (_format, header) => {
		expect(mayHaveTransparency(Buffer.from(header, "latin1"))).toBe(true);
	});
});
