import { Inflate } from "fflate";
import { BackupError, type BackupErrorCode, requireWithinLimit } from "@/domain/backup/backupError";
import type { FileReader } from "@/platform/fileStorage";
import { findDataOffset, readRange, type ZipFile } from "./zipDirectory";

const STORED = 0;
const DEFLATED = 8;

const STORED_STEP_BYTES = 512 * 1024;
/** Deflate expands at most 1,032 times, so one step produces under 17 MB. */
const DEFLATED_STEP_BYTES = 16 * 1024;

export type ChunkConsumer = (chunk: Uint8Array) => Promise<void>;
type ChunkDecoder = (input: Uint8Array, isFinal: boolean) => Uint8Array[];

function createInflater(name: string, damageCode: BackupErrorCode): ChunkDecoder {
	const chunks: Uint8Array[] = [];
	const inflate = new Inflate((chunk) => chunks.push(chunk));
	return (input, isFinal) => {
		try {
			inflate.push(input, isFinal);
		} catch (error) {
			throw new BackupError(damageCode, `"${name}" does not inflate`, { cause: error });
		}
		return chunks.splice(0);
	};
}

/** Streams the content, and stops as soon as it exceeds `file.size`. Verifies no checksum. */
export async function readZipFile(
	reader: FileReader,
	file: ZipFile,
	damageCode: BackupErrorCode,
	consumeChunk: ChunkConsumer,
): Promise<void> {
	const { name, isEncrypted, compressionMethod, compressedSize } = file;
	if (isEncrypted || ![STORED, DEFLATED].includes(compressionMethod)) {
		throw new BackupError(
			"unsupportedZip",
			`"${name}" has isEncrypted ${isEncrypted} and compressionMethod ${compressionMethod}`,
		);
	}
	// Deflate adds 5 bytes to each 64 KB that it cannot compress; no encoder doubles the size.
	requireWithinLimit("excessData", compressedSize, 2 * file.size + DEFLATED_STEP_BYTES);
	const isStored = compressionMethod === STORED;
	const stepBytes = isStored ? STORED_STEP_BYTES : DEFLATED_STEP_BYTES;
	const decodeChunk: ChunkDecoder = isStored
		? (input) => [input]
		: createInflater(name, damageCode);
	const dataOffset = await findDataOffset(reader, file);

	let outputLength = 0;
	for (let offset = 0; offset < compressedSize; offset += stepBytes) {
		const length = Math.min(stepBytes, compressedSize - offset);
		const input = await readRange(reader, dataOffset + offset, length);
		for (const chunk of decodeChunk(input, offset + length === compressedSize)) {
			outputLength += chunk.length;
			requireWithinLimit("excessData", outputLength, file.size);
			if (chunk.length > 0) await consumeChunk(chunk);
		}
	}
}
