import { decodePixels, drawPhoto, getPixel } from "@/test/syntheticPhotos";
import { resizeJpeg } from "./resizeJpeg";

const { graphics } = nodeRuntime;
const stripedPhoto = drawPhoto(graphics, { width: 600, height: 300 }, (fill) => {
	for (let x = 0; x < 600; x += 3) fill("black", x, 0, 1, 300);
});

describe("resizeJpeg", () => {
	it("reduces the long edge and keeps the proportions", () => {
		const image = decodePixels(graphics, resizeJpeg(graphics, stripedPhoto, 100));
		expect(image).toMatchObject({ width: 100, height: 50 });
	});

	it("averages thin lines instead of dropping them", () => {
		const [grey] = getPixel(
			decodePixels(graphics, resizeJpeg(graphics, stripedPhoto, 100)),
			50,
			25,
		);
		expect(Math.abs(grey - 170)).toBeLessThan(30);
	});

	it("rejects bytes that are not an image", () => {
		expect(() => resizeJpeg(graphics, new Uint8Array(10), 100)).toThrow("could not decode");
	});
});
