import type { PDFImage } from "pdf-lib";
import { type DocumentLabels, formatTags } from "@/domain/export/note";
import { createTextLayer } from "@/domain/export/textLayer";
import type { Size } from "@/domain/geometry/quad";
import type { EntryDetail } from "@/domain/models";
import { type FlowContext, type PageFlow, startPageFlow } from "./pageFlow";
import type { Rectangle } from "./pdfPage";
import {
	A4_LANDSCAPE,
	A4_PORTRAIT,
	BLOCK_GAP,
	BODY_STYLE,
	CAPTION_STYLE,
	TITLE_STYLE,
} from "./pdfStyles";

async function writeHeader(
	flow: PageFlow,
	{ title, createdAt, category, tags }: EntryDetail,
	labels: DocumentLabels,
): Promise<void> {
	const tagText = formatTags(tags.map(({ name }) => name));
	const details = [labels.formatDate(createdAt), category?.name, tagText].filter(Boolean);
	await flow.writeText(title, TITLE_STYLE);
	await flow.writeText(details.join(" · "), CAPTION_STYLE);
	flow.addGap(BLOCK_GAP);
}

/** The largest rectangle with the proportions of `size`, centred at the top of `area`. */
function fitInside(area: Rectangle, size: Size): Rectangle {
	const scale = Math.min(area.width / size.width, area.height / size.height);
	const width = size.width * scale;
	const left = area.left + (area.width - width) / 2;
	return { left, top: area.top, width, height: size.height * scale };
}

/** Writes exactly one page. Without `image`, a notice takes its position. */
export async function writeImagePage(
	context: FlowContext,
	entry: EntryDetail,
	image: PDFImage | null,
	labels: DocumentLabels,
): Promise<void> {
	const flow = startPageFlow(context, entry.width > entry.height ? A4_LANDSCAPE : A4_PORTRAIT);
	await writeHeader(flow, entry, labels);
	if (!image) await flow.writeText(labels.imageMissing, CAPTION_STYLE);

	const page = flow.getPage();
	const area = fitInside(flow.getFreeArea(), image ?? entry);
	if (image) await page.drawImage(image, area);
	page.drawFrame(area);
	for (const word of createTextLayer(entry)) {
		page.drawInvisibleText(word.text.normalize("NFC"), {
			left: area.left + word.x * area.width,
			top: area.top + word.y * area.height,
			width: word.width * area.width,
			height: word.height * area.height,
		});
	}
	await flow.finishPage();
}

export async function writeTextPages(
	context: FlowContext,
	entry: EntryDetail,
	labels: DocumentLabels,
): Promise<void> {
	const flow = startPageFlow(context, A4_PORTRAIT);
	await writeHeader(flow, entry, labels);
	if (entry.ocrText) await flow.writeText(entry.ocrText, BODY_STYLE);
	else await flow.writeText(labels.noText, CAPTION_STYLE);
	await flow.finishPage();
}
