import {
	type ExportJob,
	type ExportSummary,
	MissingImagesError,
	readEntries,
	readImage,
} from "./exportJob";

export async function writeImages(job: ExportJob): Promise<ExportSummary> {
	const entries = await readEntries(job);
	let missingImageCount = 0;
	for (const [index, entry] of entries.entries()) {
		await job.reportProgress(index);
		const jpeg = await readImage(job.adapters.documentFiles, entry);
		if (jpeg) await job.createFile(entry.title, jpeg.length, (writeBytes) => writeBytes(jpeg));
		else missingImageCount++;
	}
	if (missingImageCount === entries.length) {
		throw new MissingImagesError(`All ${entries.length} image files are missing`);
	}
	return { missingImageCount };
}
