import fc from "fast-check";
import { isValidCrop, mapCorners } from "@/domain/geometry/cropCorners";
import { BOARD_SIZE, createPaint, drawBoardScene } from "@/test/boardScene";
import { getIntersectionOverUnion } from "@/test/intersectionOverUnion";
import { detectBoard } from "./detectBoard";
import { drawImage } from "./skiaImages";

const { graphics } = nodeRuntime;
const PROPERTY_OPTIONS = { seed: 7, numRuns: 15 };

const COOL_WHITE = "#dcdcf4";
const WARM_WHITE = "#e4e2dc";

const createQuad = (...points) => points.map(([x, y]) => ({ x, y }));
const TILTED = createQuad([0.2, 0.2], [0.83, 0.24], [0.87, 0.82], [0.14, 0.77]);
const BEYOND_THE_PHOTO = createQuad([-0.02, -0.02], [1.02, -0.02], [1.02, 1.02], [-0.02, 1.02]);

function detectScene(scene) {
	const photo = drawBoardScene({ corners: TILTED, ...scene });
	const corners = detectBoard(graphics, photo);
	photo.dispose();
	return corners;
}

function measureIou(scene, expected = scene.corners ?? TILTED) {
	const corners = detectScene(scene);
	return corners ? getIntersectionOverUnion(expected, corners) : 0;
}

function drawBox(canvas) {
	canvas.drawRect({ x: 45, y: 45, width: 210, height: 105 }, createPaint("#101010", 3));
}

function drawThumb(canvas) {
	canvas.drawOval({ x: -90, y: 80, width: 130, height: 50 }, createPaint("#d9a384"));
}

function drawThinRimAndThumb(canvas) {
	canvas.drawRect({ x: 0, y: 0, ...BOARD_SIZE }, createPaint("#b0b0b0", 1.5));
	drawThumb(canvas);
}

function drawGlare(canvas) {
	for (let radius = 20; radius < 60; radius += 4) {
		canvas.drawCircle(220, 10, radius, createPaint("rgba(255,255,255,0.3)"));
	}
}

function drawShadow(canvas) {
	canvas.drawRect({ x: 200, y: -200, width: 400, height: 600 }, createPaint("rgba(0,0,0,0.35)"));
}

function drawDarkStrip(canvas) {
	canvas.drawRect({ x: 8, y: 8, width: BOARD_SIZE.width - 16, height: 36 }, createPaint("#2050a0"));
}

function drawBanner(canvas) {
	drawDarkStrip(canvas);
	for (let x = 30; x < 200; x += 16) canvas.drawCircle(x, 24, 5, createPaint("white", 3));
}

/** Notches the left and right edges, as the corners of a stack of loose sheets do. */
function drawRaggedEdges(canvas) {
	for (let y = 0; y < BOARD_SIZE.height; y += 24) {
		for (const x of [-4, BOARD_SIZE.width - 4]) {
			canvas.drawRect({ x, y, width: 8, height: 12 }, createPaint(COOL_WHITE));
		}
	}
}

function drawNearlyWhiteFrame(canvas) {
	const { width, height } = BOARD_SIZE;
	const rect = { x: -4.5, y: -4.5, width: width + 9, height: height + 9 };
	canvas.drawRect(rect, createPaint("#e2e2e2", 9));
}

describe("detectBoard", () => {
	it.each([
		["with no frame", {}],
		["inside a black frame", { frameColor: "#181818", deskColor: "#c8c4bc" }],
		["inside a wooden frame", { frameColor: "#d8aa6c", deskColor: "#303030" }],
		["inside an aluminium frame", { frameColor: "#a8a8ac" }],
		["with rounded corners", { cornerRadius: 25 }],
		["with a thumb over an edge", { drawOnBoard: drawThumb }],
		["with glare over an edge", { boardColor: "#c8c8c8", drawOnBoard: drawGlare }],
		["with a hard shadow across it", { drawOnBoard: drawShadow }],
		["and not a box drawn on it", { drawOnBoard: drawBox }],
		["on a desk that is as light but warmer", { boardColor: "#e6e8ee", deskColor: "#ece8dc" }],
		[
			"held by a thumb over a desk of its own colour",
			{ deskColor: "#ececec", drawOnBoard: drawThinRimAndThumb },
		],
		["with a printed banner inside its margin", { drawOnBoard: drawBanner }],
		[
			"with ragged edges on a white desk",
			{ boardColor: COOL_WHITE, deskColor: WARM_WHITE, drawOnBoard: drawRaggedEdges },
		],
		["in a dark photo", { boardColor: "#505050", deskColor: "#282018" }],
		["of a blank board", { isBlank: true }],
		["in a 12 MP photo", { photoSize: { width: 4000, height: 3000 } }],
	])("finds the writing surface %s", (_description, scene) => {
		expect(measureIou(scene)).toBeGreaterThan(0.96);
	});

	it("finds a board at any rotation and mild perspective", () => {
		const offset = fc.integer({ min: -15, max: 15 });
		const offsets = fc.array(fc.tuple(offset, offset), { minLength: 4, maxLength: 4 });
		const rectangle = createQuad([-180, -120], [180, -120], [180, 120], [-180, 120]);
		const photoSize = { width: 500, height: 500 };
		fc.assert(
			fc.property(fc.integer({ min: 0, max: 359 }), offsets, (degrees, cornerOffsets) => {
				const cosine = Math.cos((degrees * Math.PI) / 180);
				const sine = Math.sin((degrees * Math.PI) / 180);
				const corners = mapCorners(rectangle, ({ x, y }, index) => ({
					x: 0.5 + (x * cosine - y * sine + cornerOffsets[index][0]) / photoSize.width,
					y: 0.5 + (x * sine + y * cosine + cornerOffsets[index][1]) / photoSize.height,
				}));
				expect(measureIou({ corners, photoSize })).toBeGreaterThan(0.96);
			}),
			PROPERTY_OPTIONS,
		);
	});

	it("trims most of a frame that is nearly as white as its board", () => {
		expect(measureIou({ drawOnBoard: drawNearlyWhiteFrame })).toBeGreaterThan(0.93);
	});

	it("leaves out a dark strip along an edge that has no letters", () => {
		expect(detectScene({ drawOnBoard: drawDarkStrip })[0].y).toBeGreaterThan(TILTED[0].y + 0.05);
	});

	it("returns the corners clockwise from the top-left one", () => {
		expect(detectScene({})).toEqual(
			TILTED.map(({ x, y }) => ({ x: expect.closeTo(x, 2), y: expect.closeTo(y, 2) })),
		);
	});

	it("crops to the photo's border where the board is out of frame", () => {
		const corners = createQuad([0.25, 0.2], [1.2, 0.2], [1.2, 0.85], [0.25, 0.85]);
		const visiblePart = createQuad([0.25, 0.2], [1, 0.2], [1, 0.85], [0.25, 0.85]);
		expect(measureIou({ corners }, visiblePart)).toBeGreaterThan(0.96);
	});

	it("returns a valid crop when a corner is out of frame", () => {
		const corners = createQuad([-0.04, 0.2], [0.8, 0.1], [0.88, 0.8], [0.08, 0.9]);
		expect(isValidCrop(detectScene({ corners }))).toBe(true);
	});

	it("reports none when the board fills the photo", () => {
		expect(detectScene({ corners: BEYOND_THE_PHOTO })).toBeNull();
	});

	it("reports none rather than a drawn box with writing around it", () => {
		expect(detectScene({ corners: BEYOND_THE_PHOTO, drawOnBoard: drawBox })).toBeNull();
	});

	it("reports none for a dark rectangle", () => {
		expect(detectScene({ boardColor: "#182848", deskColor: "#d0c8b8", isBlank: true })).toBeNull();
	});

	it("reports none for a green rectangle", () => {
		expect(detectScene({ boardColor: "#30e080", deskColor: "#202020", isBlank: true })).toBeNull();
	});

	it("reports none for scattered discs", () => {
		const disc = fc.tuple(fc.nat(320), fc.nat(240), fc.integer({ min: 5, max: 40 }), fc.nat(255));
		fc.assert(
			fc.property(fc.array(disc, { minLength: 40, maxLength: 80 }), (discs) => {
				const photo = drawImage(graphics, { width: 320, height: 240 }, (canvas) => {
					for (const [x, y, radius, level] of discs) {
						canvas.drawCircle(x, y, radius, createPaint(`rgb(${level},${255 - level},90)`));
					}
				});
				expect(detectBoard(graphics, photo)).toBeNull();
			}),
			PROPERTY_OPTIONS,
		);
	});

	it.each([
		[1, 1],
		[3, 2],
		[4000, 2],
	])("reports none for a photo of %i x %i pixels", (width, height) => {
		expect(detectScene({ photoSize: { width, height } })).toBeNull();
	});

	it("reports none for a black photo", () => {
		expect(detectScene({ boardColor: "black", deskColor: "black", isBlank: true })).toBeNull();
	});
});
