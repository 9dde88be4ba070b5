import { Inflate } from "fflate";
import { BackupError, type BackupErrorCode, requireWithinLimit } from "@/domain/backup/backupError";
import type { FileReader } from "@/platform/fileStorage";
import type { Task } from "../task";
import { findDataOffset, readRange, type ZipFile } from "./zipDirectory";

const STORED = 0;
const DEFLATED = 8;

/** Deflate expands at most 1,032 times, so one step produces under 17 MB. */
const INFLATE_STEP_BYTES = 16 * 1024;

/** Stops as soon as the output exceeds the declared size. */
async function inflateFile(
	reader: FileReader,
	file: ZipFile,
	damageCode: BackupErrorCode,
	task: Task,
): Promise<Uint8Array> {
	const dataOffset = await findDataOffset(reader, file);
	const output = new Uint8Array(file.size);
	let outputLength = 0;
	const inflate = new Inflate((chunk) => {
		if (outputLength + chunk.length <= output.length) output.set(chunk, outputLength);
		outputLength += chunk.length;
	});
	for (let offset = 0; offset < file.compressedSize; offset += INFLATE_STEP_BYTES) {
		const length = Math.min(INFLATE_STEP_BYTES, file.compressedSize - offset);
		const input = await readRange(reader, dataOffset + offset, length);
		try {
			inflate.push(input, offset + length === file.compressedSize);
		} catch (error) {
			throw new BackupError(damageCode, `"${file.name}" does not inflate`, { cause: error });
		}
		requireWithinLimit("excessData", outputLength, file.size);
		await task.yieldControl();
	}
	return output.subarray(0, outputLength);
}

/** Allocates at most `file.size` bytes, which the caller must have checked. Verifies no checksum. */
export async function readZipFile(
	reader: FileReader,
	file: ZipFile,
	damageCode: BackupErrorCode,
	task: Task,
): Promise<Uint8Array> {
	const { name, isEncrypted, compressionMethod } = file;
	if (isEncrypted || ![STORED, DEFLATED].includes(compressionMethod)) {
		throw new BackupError(
			"unsupportedZip",
			`"${name}" has isEncrypted ${isEncrypted} and compressionMethod ${compressionMethod}`,
		);
	}
	if (compressionMethod === DEFLATED) {
		// Deflate adds 5 bytes to each 64 KB that it cannot compress; no encoder doubles the size.
		requireWithinLimit("excessData", file.compressedSize, 2 * file.size + INFLATE_STEP_BYTES);
		return inflateFile(reader, file, damageCode, task);
	}
	requireWithinLimit("excessData", file.compressedSize, file.size);
	return readRange(reader, await findDataOffset(reader, file), file.compressedSize);
}
