import { StorageFullError } from "@/domain/errors";
import type { FileStorage } from "@/platform/fileStorage";

/** Left free after a write, so that SQLite can still commit the row that refers to the file. */
const RESERVE_BYTES = 5 * 1024 * 1024;

export async function requireFreeSpace(storage: FileStorage, byteCount: number): Promise<void> {
	const availableBytes = await storage.getAvailableBytes();
	if (availableBytes < byteCount + RESERVE_BYTES) {
		throw new StorageFullError(`Cannot write ${byteCount} bytes with ${availableBytes} available`);
	}
}

/**
 * Runs `write`, which needs `byteCount` bytes. The file system has no error code for a full disk,
 * so free space is checked before the write and again after a failure.
 */
export async function writeWithinFreeSpace<Result>(
	storage: FileStorage,
	byteCount: number,
	write: () => Promise<Result>,
): Promise<Result> {
	await requireFreeSpace(storage, byteCount);
	try {
		return await write();
	} catch (error) {
		await requireFreeSpace(storage, byteCount);
		throw error;
	}
}

/** Writes a file and checks its size, because a full disk can truncate it without an error. */
export function writeVerifiedFile(
	storage: FileStorage,
	path: string,
	bytes: Uint8Array,
): Promise<void> {
	return writeWithinFreeSpace(storage, bytes.length, async () => {
		await storage.writeBytes(path, bytes);
		const size = await storage.getSize(path);
		if (size !== bytes.length) {
			throw new Error(`File "${path}" has size ${size}, expected ${bytes.length}`);
		}
	});
}
