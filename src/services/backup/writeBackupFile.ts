import { requireWithinLimit } from "@/domain/backup/backupError";
import {
	MAX_BACKUP_ENTRY_COUNT,
	MAX_IMAGE_BYTES,
	MAX_MANIFEST_BYTES,
} from "@/domain/backup/backupLimits";
import {
	type ArchiveSnapshot,
	listImageNames,
	MANIFEST_FILE_NAME,
	type Manifest,
} from "@/domain/backup/manifest";
import type { DeviceAdapters } from "@/platform/deviceAdapters";
import type { FileStorage } from "@/platform/fileStorage";
import { IMAGE_DIRECTORY } from "../files/imageStore";
import { writeStreamedFile } from "../files/writeStreamedFile";
import type { Task } from "../task";
import { sumLengths } from "./checksum";
import { encodeManifestFields, MANIFEST_CLOSING } from "./manifestCodec";
import { createZipWriter, type ZipWriter } from "./zipWriter";

/** Upper bounds for an entry's two images: their lines in the manifest, and their zip headers. */
const IMAGE_LIST_BYTES_PER_ENTRY = 220;
const ZIP_HEADER_BYTES_PER_ENTRY = 460;

type ImageLists = Pick<Manifest, "images" | "missingImages">;

export interface WrittenBackup {
	manifest: Manifest;
	byteCount: number;
}

async function addImages(
	zip: ZipWriter,
	{ entries }: ArchiveSnapshot,
	documentFiles: FileStorage,
	task: Task,
): Promise<ImageLists> {
	const lists: ImageLists = { images: [], missingImages: [] };
	const addedNames = new Set<string>();
	for (const [index, entry] of entries.entries()) {
		for (const name of listImageNames(entry)) {
			if (addedNames.has(name)) continue;
			addedNames.add(name);
			// One missing or unreadable image must not keep the others out of every backup.
			const bytes = await documentFiles.readBytes(name).catch(() => null);
			if (bytes) {
				requireWithinLimit("imageTooLarge", bytes.length, MAX_IMAGE_BYTES);
				lists.images.push({ name, ...(await zip.addFile(name, [bytes])) });
			} else {
				lists.missingImages.push(name);
			}
		}
		await task.yieldControl({ completedCount: index + 1, totalCount: entries.length });
	}
	return lists;
}

/** Writes `snapshot` and its images to `path` in the cache, holding one image at a time. */
export async function writeBackupFile(
	{ documentFiles, cacheFiles }: Pick<DeviceAdapters, "documentFiles" | "cacheFiles">,
	path: string,
	snapshot: ArchiveSnapshot,
	task: Task,
): Promise<WrittenBackup> {
	const { entryCount } = snapshot;
	requireWithinLimit("tooManyEntries", entryCount, MAX_BACKUP_ENTRY_COUNT);
	const recordChunks = await encodeManifestFields("{", snapshot, task);
	const manifestBytes = sumLengths(recordChunks) + (entryCount + 1) * IMAGE_LIST_BYTES_PER_ENTRY;
	requireWithinLimit("manifestTooLarge", manifestBytes, MAX_MANIFEST_BYTES);
	const imageBytes = await documentFiles.getDirectorySize(IMAGE_DIRECTORY);
	const requiredBytes = imageBytes + manifestBytes + entryCount * ZIP_HEADER_BYTES_PER_ENTRY;

	return writeStreamedFile(cacheFiles, path, requiredBytes, async (writeBytes) => {
		const zip = createZipWriter(writeBytes, task);
		const imageLists = await addImages(zip, snapshot, documentFiles, task);
		const imageChunks = await encodeManifestFields(",", imageLists, task);
		// The manifest comes last because it holds the checksums of the images.
		await zip.addFile(MANIFEST_FILE_NAME, [...recordChunks, ...imageChunks, MANIFEST_CLOSING]);
		return { manifest: { ...snapshot, ...imageLists }, byteCount: await zip.finish() };
	});
}
