import type { FileStorage } from "@/platform/fileStorage";
import { writeWithinFreeSpace } from "../files/safeWrites";
import type { WriteBytes } from "./exportJob";

/** Writes a file piece by piece and checks its size, because a full disk can truncate it. */
export function writeStreamedFile(
	storage: FileStorage,
	path: string,
	minByteCount: number,
	writeContent: (writeBytes: WriteBytes) => Promise<void>,
): Promise<void> {
	return writeWithinFreeSpace(storage, minByteCount, async () => {
		const writer = await storage.openWriter(path);
		let expectedSize = 0;
		await writeContent((bytes) => {
			expectedSize += bytes.length;
			return writer.write(bytes);
		}).finally(() => writer.close());
		const size = await storage.getSize(path);
		if (size !== expectedSize) {
			throw new Error(`File "${path}" has size ${size}, expected ${expectedSize}`);
		}
	});
}
