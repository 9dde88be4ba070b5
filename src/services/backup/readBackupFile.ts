import { BackupError, requireWithinLimit } from "@/domain/backup/backupError";
import { MAX_IMAGE_BYTES, MAX_MANIFEST_BYTES } from "@/domain/backup/backupLimits";
import { findBackupRoot, normalizeFileName, requireSafeFileName } from "@/domain/backup/fileNames";
import { MANIFEST_FILE_NAME, type Manifest, type ManifestImage } from "@/domain/backup/manifest";
import { parseManifest } from "@/domain/backup/parseManifest";
import type { FileReader } from "@/platform/fileStorage";
import type { Task } from "../task";
import { updateCrc32 } from "./checksum";
import { decodeManifestJson } from "./manifestCodec";
import { type ChunkConsumer, readZipFile } from "./readZipFile";
import { listZipFiles, type ZipFile } from "./zipDirectory";

export interface BackupContents {
	manifest: Manifest;
	/** Streams an image. Its bytes are verified only once this resolves. */
	readImage(image: ManifestImage, task: Task, consumeChunk: ChunkConsumer): Promise<void>;
}

/** Checks everything that can be checked without reading the images. */
export async function readBackupFile(reader: FileReader, openTask: Task): Promise<BackupContents> {
	const zipFiles = await listZipFiles(reader, openTask);
	const fileByName = new Map(zipFiles.map((file) => [normalizeFileName(file.name), file]));
	const root = findBackupRoot([...fileByName.keys()]);

	function getFile(name: string): ZipFile {
		const file = fileByName.get(root + normalizeFileName(name));
		if (!file) throw new BackupError("missingImage", `"${name}" is not in the zip`);
		return file;
	}

	async function readVerifiedFile(
		{ name, size, crc32 }: ManifestImage,
		damageCode: "damagedImage" | "damagedZip",
		task: Task,
		consumeChunk: ChunkConsumer,
	): Promise<void> {
		let actualSize = 0;
		let actualCrc32 = 0;
		await readZipFile(reader, getFile(name), damageCode, async (chunk) => {
			actualSize += chunk.length;
			actualCrc32 = await updateCrc32(actualCrc32, chunk, task);
			await consumeChunk(chunk);
		});
		if (actualSize !== size || actualCrc32 !== crc32) {
			throw new BackupError(damageCode, `"${name}" does not have size ${size} and CRC ${crc32}`);
		}
	}

	const manifestFile = { ...getFile(MANIFEST_FILE_NAME), name: MANIFEST_FILE_NAME };
	requireWithinLimit("manifestTooLarge", manifestFile.size, MAX_MANIFEST_BYTES);
	const json = await decodeManifestJson((consumeChunk) =>
		readVerifiedFile(manifestFile, "damagedZip", openTask, consumeChunk),
	);
	const manifest = await parseManifest(json, openTask.yieldControl);

	for (const { name } of zipFiles) requireSafeFileName(name);
	for (const { name, size } of manifest.images) {
		const file = getFile(name);
		requireWithinLimit("imageTooLarge", file.size, MAX_IMAGE_BYTES);
		requireWithinLimit("excessData", file.size, size);
	}
	return {
		manifest,
		readImage: (image, task, consumeChunk) =>
			readVerifiedFile(image, "damagedImage", task, consumeChunk),
	};
}
