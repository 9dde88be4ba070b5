import type { Size } from "@/domain/geometry/quad";
import type { WordBox } from "@/domain/models";
import { createCanvasContext } from "../standIns/browserBlobs";

const MARKER_COLOURS = {
	black: "#17181C",
	blue: "#1B43C9",
	red: "#CC2A1C",
	green: "#12794F",
	purple: "#6A30C8",
};

export type BoardLine = readonly [text: string, marker?: keyof typeof MARKER_COLOURS];

export interface DrawnBoard {
	canvas: HTMLCanvasElement;
	wordBoxes: WordBox[];
}

const FONT_FAMILY = "Kalam";
/** These three are in multiples of the font size. */
const LINE_HEIGHT = 1.4;
const ASCENT = 0.85;
const WORD_HEIGHT = 1.15;
/** These two are fractions of the board's width. */
const MARGIN = 0.1;
const MAX_FONT_SIZE = 0.11;

export async function loadHandwritingFont(): Promise<void> {
	const font = new FontFace(FONT_FAMILY, "url(/vendor/Kalam_400Regular.ttf)");
	document.fonts.add(await font.load());
}

/** The largest size at which `lines` fit inside the margins. */
function fitFontSize(context: CanvasRenderingContext2D, lines: readonly BoardLine[]): number {
	const { width, height } = context.canvas;
	context.font = `100px ${FONT_FAMILY}`;
	const maxLineWidth = Math.max(...lines.map(([text]) => context.measureText(text).width / 100));
	return Math.min(
		width * MAX_FONT_SIZE,
		(width * (1 - 2 * MARGIN)) / maxLineWidth,
		(height - width * MARGIN) / (lines.length * LINE_HEIGHT),
	);
}

/** Writes `lines` on white. `loadHandwritingFont` must have resolved. */
export function drawBoard(lines: readonly BoardLine[], { width, height }: Size): DrawnBoard {
	const context = createCanvasContext(width, height);
	context.fillStyle = "white";
	context.fillRect(0, 0, width, height);
	const fontSize = fitFontSize(context, lines);
	context.font = `${fontSize}px ${FONT_FAMILY}`;

	const wordBoxes: WordBox[] = [];
	let top = (height - fontSize * ((lines.length - 1) * LINE_HEIGHT + WORD_HEIGHT)) / 2;
	for (const [text, marker = "black"] of lines) {
		context.fillStyle = MARKER_COLOURS[marker];
		context.fillText(text, width * MARGIN, top + fontSize * ASCENT);
		for (const { 0: word, index } of text.matchAll(/\S+/g)) {
			wordBoxes.push({
				text: word,
				x: MARGIN + context.measureText(text.slice(0, index)).width / width,
				y: top / height,
				width: context.measureText(word).width / width,
				height: (fontSize * WORD_HEIGHT) / height,
			});
		}
		top += fontSize * LINE_HEIGHT;
	}
	return { canvas: context.canvas, wordBoxes };
}
