import { buf as updateCrc32 } from "crc-32";
import type { Task } from "../task";

/** About 25 ms of work without a JIT. */
const BYTES_PER_STEP = 512 * 1024;

export function sumLengths(chunks: readonly Uint8Array[]): number {
	return chunks.reduce((total, chunk) => total + chunk.length, 0);
}

/** The CRC-32 of the concatenated `chunks`, unsigned as in a zip. */
export async function computeCrc32(chunks: readonly Uint8Array[], task: Task): Promise<number> {
	let crc32 = 0;
	for (const chunk of chunks) {
		for (let offset = 0; offset < chunk.length; offset += BYTES_PER_STEP) {
			crc32 = updateCrc32(chunk.subarray(offset, offset + BYTES_PER_STEP), crc32);
			await task.yieldControl();
		}
	}
	return crc32 >>> 0;
}
