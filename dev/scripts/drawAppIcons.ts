import { writeFileSync } from "node:fs";
import path from "node:path";
import { chromium } from "@playwright/test";
import { chromiumLaunchOptions } from "../../e2e/support/chromium";

const IMAGE_SIZE = 1024;
const BOARD = 'width="208" height="158" rx="20"';

function drawStrokes([first, second, third]: string[]): string {
	return `<g fill="none" stroke-width="10" stroke-linecap="round" stroke-linejoin="round">
		<path stroke="${first}" d="M35 58c6-14 12-20 16-18s-5 20 0 21 12-18 18-17 4 17 12 17 14-10 24-11c7-1 13 1 19 3"/>
		<path stroke="${second}" d="M36 91c40-4 86-6 132-6"/>
		<path stroke="${third}" d="M36 119c24-3 48-4 74-4"/>
	</g>`;
}

/** The empty archive's illustration, with bolder strokes. `backBoard` styles the board behind. */
function drawMark(backBoard: string): string {
	return `<rect ${BOARD} ${backBoard} transform="rotate(8 104 79)"/>
		<g transform="rotate(-5 104 79)">
			<rect ${BOARD} fill="white" style="filter: drop-shadow(0 3px 4px #0003)"/>
			${drawStrokes(["#2350E0", "#111216", "#D9822B"])}
		</g>`;
}

const ICON_MARK = drawMark('fill="white" opacity="0.3"');

const MONOCHROME_MARK = `<g transform="rotate(-5 104 79)">
	<mask id="strokes"><rect ${BOARD} fill="white"/>${drawStrokes(["black", "black", "black"])}</mask>
	<rect ${BOARD} mask="url(#strokes)"/>
</g>`;

/** `extent` is the image's side in the mark's units. Android shows only the central 61% of an icon. */
const IMAGES = [
	{ name: "icon", mark: ICON_MARK, extent: 300, background: "#2350E0" },
	{ name: "adaptive-icon", mark: ICON_MARK, extent: 430 },
	{ name: "monochrome-icon", mark: MONOCHROME_MARK, extent: 430 },
	{ name: "splash-light", mark: drawMark('fill="#E3E2DD"'), extent: 280 },
	{ name: "splash-dark", mark: drawMark('fill="#37383D"'), extent: 280 },
];

async function drawAppIcons(): Promise<void> {
	const browser = await chromium.launch(chromiumLaunchOptions);
	const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
	for (const { name, mark, extent, background = "transparent" } of IMAGES) {
		const viewBox = [104 - extent / 2, 79 - extent / 2, extent, extent].join(" ");
		await page.setContent(
			`<body style="margin: 0; background: ${background}"><svg display="block" viewBox="${viewBox}">${mark}</svg>`,
		);
		const png = await page.screenshot({ omitBackground: true });
		writeFileSync(path.join(__dirname, "../../assets", `${name}.png`), png);
	}
	await browser.close();
}

drawAppIcons();
