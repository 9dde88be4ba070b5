import { decodePixels, drawPhoto, getPixel } from "@/test/syntheticPhotos";
import { analyzePhoto } from "./analyzePhoto";
import { UNCROPPED } from "./drawBoard";
import { renderScan } from "./renderScan";

const { graphics } = nodeRuntime;
const WIDTH = 900;
const HEIGHT = 600;

function enhanceBoard(boardColor, draw, mode = "whiteboard") {
	const photo = drawPhoto(graphics, { width: WIDTH, height: HEIGHT }, (fill) => {
		fill(boardColor, 0, 0, WIDTH, HEIGHT);
		draw(fill);
	});
	const { imageBytes } = renderScan(graphics, analyzePhoto(graphics, photo), UNCROPPED, mode);
	return decodePixels(graphics, imageBytes);
}

function getHueDegrees([red, green, blue]) {
	return (Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) * 180) / Math.PI;
}

/** CIE76. */
function getDeltaEFromWhite(rgb) {
	const [red, green, blue] = rgb.map((value) => ((value / 255 + 0.055) / 1.055) ** 2.4);
	const x = Math.cbrt(0.4339 * red + 0.3762 * green + 0.1899 * blue);
	const y = Math.cbrt(0.2126 * red + 0.7152 * green + 0.0722 * blue);
	const z = Math.cbrt(0.0178 * red + 0.1095 * green + 0.8727 * blue);
	return Math.hypot(116 * y - 116, 500 * (x - y), 200 * (y - z));
}

describe("whiteboard mode under a warm cast and a 40% shadow over half the board", () => {
	const image = enhanceBoard("rgb(235,210,170)", (fill) => {
		fill("rgb(60,52,45)", 100, 20, 700, 5);
		fill("rgba(0,0,0,0.4)", 447, 0, 453, HEIGHT);
	});

	it("makes 95% of the background 245 or more in each channel", () => {
		let whiteCount = 0;
		for (let y = 40; y < HEIGHT; y++) {
			for (let x = 0; x < WIDTH; x++) if (Math.min(...getPixel(image, x, y)) >= 245) whiteCount++;
		}
		expect(whiteCount / (WIDTH * (HEIGHT - 40))).toBeGreaterThanOrEqual(0.95);
	});

	it("keeps the ink in the shadow", () => {
		expect(Math.max(...getPixel(image, 700, 22))).toBeLessThan(60);
	});
});

describe("whiteboard mode on a grey board", () => {
	const PALE_INKS = [
		{ color: [210, 200, 110], y: 400 },
		{ color: [150, 200, 160], y: 451 },
	];
	const image = enhanceBoard("rgb(210,210,205)", (fill) => {
		fill("rgb(200,30,30)", 100, 100, 200, 200);
		fill("rgb(40,40,40)", 500, 100, 200, 200);
		fill("rgb(185,185,181)", 100, 520, 700, 4);
		for (const { color, y } of PALE_INKS) fill(`rgb(${color})`, 100, y, 700, 4);
	});

	it("keeps a 200 px red square red at its centre", () => {
		const [red, green, blue] = getPixel(image, 200, 200);
		expect(red).toBeGreaterThan(200);
		expect(Math.max(green, blue)).toBeLessThan(60);
	});

	it("keeps a 200 px black square black at its centre", () => {
		expect(Math.max(...getPixel(image, 600, 200))).toBeLessThan(40);
	});

	it("keeps the contrast of a faint grey stroke", () => {
		expect(255 - getPixel(image, 450, 522)[1]).toBeGreaterThanOrEqual(210 - 185);
	});

	it.each(PALE_INKS)("keeps the hue of a 4 px stroke of $color within 20°", ({ color, y }) => {
		const hueShift = getHueDegrees(getPixel(image, 450, y + 2)) - getHueDegrees(color);
		expect(Math.abs(hueShift)).toBeLessThan(20);
	});

	it.each(PALE_INKS)("keeps a 4 px stroke of $color at ΔE 15 or more", ({ y }) => {
		expect(getDeltaEFromWhite(getPixel(image, 450, y + 2))).toBeGreaterThanOrEqual(15);
	});
});

describe("whiteboard mode on a crop that is mostly desk", () => {
	it("keeps red ink on the board", () => {
		const image = enhanceBoard("rgb(110,80,50)", (fill) => {
			fill("rgb(220,220,215)", 300, 200, 300, 200);
			fill("rgb(200,90,80)", 350, 300, 200, 6);
		});
		expect(getPixel(image, 450, 303)[1]).toBeLessThan(100);
	});
});

describe("whiteboard mode on a dark surface", () => {
	it("whitens a dim, warm board without a tint", () => {
		const image = enhanceBoard("rgb(80,60,35)", () => {});
		expect(Math.min(...getPixel(image, 450, 300))).toBeGreaterThanOrEqual(245);
	});

	it("leaves a black one black", () => {
		expect(
			getPixel(
				enhanceBoard("black", () => {}),
				450,
				300,
			),
		).toEqual([0, 0, 0]);
	});
});

describe("greyscale mode", () => {
	it("turns red ink dark grey", () => {
		const draw = (fill) => fill("rgb(200,30,30)", 100, 100, 700, 10);
		const pixel = getPixel(enhanceBoard("rgb(235,210,170)", draw, "greyscale"), 450, 105);
		expect(new Set(pixel).size).toBe(1);
		expect(pixel[0]).toBeLessThan(100);
	});
});
