import {
	type PDFContext,
	PDFCrossRefSection,
	PDFHeader,
	type PDFObject,
	PDFRawStream,
	type PDFRef,
	PDFTrailer,
	PDFTrailerDict,
} from "pdf-lib";

/**
 * Serialises a document while it is being built. pdf-lib's own `save` holds every image twice
 * and copies each byte in JavaScript, which blocks Hermes for seconds.
 */
export interface PdfOutput {
	/** Writes an object that will not change any more, and releases it. */
	flushObject(ref: PDFRef): Promise<void>;
	/** Writes the remaining objects and ends the file. */
	finishFile(): Promise<void>;
}

type Serializable = Pick<PDFObject, "sizeInBytes" | "copyBytesInto">;

function serializePart(part: Serializable | Uint8Array | string): Uint8Array {
	if (typeof part === "string") return new TextEncoder().encode(part);
	if (part instanceof Uint8Array) return part;
	const bytes = new Uint8Array(part.sizeInBytes());
	part.copyBytesInto(bytes, 0);
	return bytes;
}

export async function openPdfOutput(
	context: PDFContext,
	writeBytes: (bytes: Uint8Array) => Promise<void>,
): Promise<PdfOutput> {
	const objectOffsets: { ref: PDFRef; offset: number }[] = [];
	let fileSize = 0;

	async function writeParts(...parts: (Serializable | Uint8Array | string)[]): Promise<void> {
		for (const bytes of parts.map(serializePart)) {
			await writeBytes(bytes);
			fileSize += bytes.length;
		}
	}

	async function flushObject(ref: PDFRef): Promise<void> {
		const object = context.lookup(ref);
		if (!object) throw new Error(`PDF object ${ref} does not exist`);
		objectOffsets.push({ ref, offset: fileSize });
		const header = `${ref.objectNumber} ${ref.generationNumber} obj\n`;
		if (object instanceof PDFRawStream) {
			object.updateDict();
			await writeParts(header, object.dict, "\nstream\n", object.contents, "\nendstream\nendobj\n");
		} else {
			await writeParts(header, object, "\nendobj\n");
		}
		context.delete(ref);
	}

	await writeParts(PDFHeader.forVersion(1, 7), "\n");
	return {
		flushObject,
		async finishFile() {
			for (const [ref] of context.enumerateIndirectObjects()) await flushObject(ref);
			const crossReferences = PDFCrossRefSection.create();
			objectOffsets.sort((first, second) => first.ref.objectNumber - second.ref.objectNumber);
			for (const { ref, offset } of objectOffsets) crossReferences.addEntry(ref, offset);
			const { Root, Info } = context.trailerInfo;
			const trailerDictionary = context.obj({ Size: context.largestObjectNumber + 1, Root, Info });
			const trailer = PDFTrailer.forLastCrossRefSectionOffset(fileSize);
			await writeParts(crossReferences, PDFTrailerDict.of(trailerDictionary), "\n", trailer, "\n");
		},
	};
}
