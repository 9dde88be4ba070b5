import { createPaint } from "@/test/boardScene";
import { readDownscaledPixels } from "./readDownscaledPixels";
import { drawImage } from "./skiaImages";

const { graphics } = nodeRuntime;

const createSolidImage = (width, height, color) =>
	drawImage(graphics, { width, height }, (canvas) => canvas.drawPaint(createPaint(color)));

describe("readDownscaledPixels", () => {
	it("keeps the proportions at the requested long edge", () => {
		const image = readDownscaledPixels(graphics, createSolidImage(300, 600, "red"), 100);
		expect(image).toMatchObject({ width: 50, height: 100 });
	});

	it("returns the channels in RGBA order", () => {
		const { pixels } = readDownscaledPixels(graphics, createSolidImage(8, 8, "rgb(10,20,30)"), 1);
		expect([...pixels]).toEqual([10, 20, 30, 255]);
	});

	it("averages fine stripes instead of aliasing them", () => {
		const stripes = drawImage(graphics, { width: 1000, height: 100 }, (canvas) => {
			const paint = createPaint("black");
			for (let x = 0; x < 1000; x += 2) canvas.drawRect({ x, y: 0, width: 1, height: 100 }, paint);
		});
		const { pixels } = readDownscaledPixels(graphics, stripes, 130);
		const redDeviations = pixels
			.filter((_, index) => index % 4 === 0)
			.map((red) => Math.abs(red - 128));
		expect(Math.max(...redDeviations)).toBeLessThan(8);
	});
});
