import { buf as computeCrc32 } from "crc-32";
import type { Task } from "../task";

/** About 25 ms of work without a JIT. */
const BYTES_PER_STEP = 512 * 1024;

export function sumLengths(chunks: readonly Uint8Array[]): number {
	return chunks.reduce((total, chunk) => total + chunk.length, 0);
}

/** Continues `previousCrc32`, which is 0 at the start of a file. Unsigned, as in a zip. */
export async function updateCrc32(
	previousCrc32: number,
	bytes: Uint8Array,
	task: Task,
): Promise<number> {
	let crc32 = previousCrc32;
	for (let offset = 0; offset < bytes.length; offset += BYTES_PER_STEP) {
		crc32 = computeCrc32(bytes.subarray(offset, offset + BYTES_PER_STEP), crc32);
		await task.yieldControl();
	}
	return crc32 >>> 0;
}
