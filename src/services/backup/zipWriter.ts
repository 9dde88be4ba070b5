import { Zip, type ZipInputFile } from "fflate";
import type { FileWriter } from "@/platform/fileStorage";
import type { Task } from "../task";
import { sumLengths, updateCrc32 } from "./checksum";

export interface ZipWriter {
	/** Stores the concatenated `chunks` uncompressed. */
	addFile(name: string, chunks: readonly Uint8Array[]): Promise<{ size: number; crc32: number }>;
	/** Writes the central directory and resolves to the size of the zip. */
	finish(): Promise<number>;
}

export function createZipWriter(writeBytes: FileWriter["write"], task: Task): ZipWriter {
	const pendingChunks: Uint8Array[] = [];
	let byteCount = 0;
	const zip = new Zip((error, chunk) => {
		if (error) throw error;
		pendingChunks.push(chunk);
	});

	async function flushChunks(): Promise<void> {
		for (const chunk of pendingChunks.splice(0)) {
			await writeBytes(chunk);
			byteCount += chunk.length;
		}
	}

	return {
		async addFile(name, chunks) {
			const size = sumLengths(chunks);
			let crc32 = 0;
			for (const chunk of chunks) crc32 = await updateCrc32(crc32, chunk, task);
			// Unlike ZipPassThrough, a plain ZipInputFile takes the checksum that the manifest also needs.
			const file: ZipInputFile = { filename: name, compression: 0, size, crc: crc32 };
			zip.add(file);
			for (const [index, chunk] of chunks.entries()) {
				file.ondata?.(null, chunk as Uint8Array<ArrayBuffer>, index === chunks.length - 1);
			}
			await flushChunks();
			return { size, crc32 };
		},
		async finish() {
			zip.end();
			await flushChunks();
			return byteCount;
		},
	};
}
