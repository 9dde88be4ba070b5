import type { FileStorage, FileWriter } from "@/platform/fileStorage";
import { writeWithinFreeSpace } from "./safeWrites";

/** Writes a file piece by piece and checks its size, because a full disk can truncate it. */
export function writeStreamedFile<Result>(
	storage: FileStorage,
	path: string,
	minByteCount: number,
	writeContent: (writeBytes: FileWriter["write"]) => Promise<Result>,
): Promise<Result> {
	return writeWithinFreeSpace(storage, minByteCount, async () => {
		const writer = await storage.openWriter(path);
		let expectedSize = 0;
		const result = await writeContent((bytes) => {
			expectedSize += bytes.length;
			return writer.write(bytes);
		}).finally(() => writer.close());
		const size = await storage.getSize(path);
		if (size !== expectedSize) {
			throw new Error(`File "${path}" has size ${size}, expected ${expectedSize}`);
		}
		return result;
	});
}
