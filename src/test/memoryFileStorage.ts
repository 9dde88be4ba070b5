import type { FileStorage } from "@/platform/fileStorage";

export interface MemoryFileStorage extends FileStorage {
	/** Contents by path, for arranging and asserting. */
	files: Map<string, Uint8Array>;
	availableBytes: number;
}

/** Without `Buffer`, because a benchmark also runs this storage on Hermes. */
function concatChunks(chunks: readonly Uint8Array[]): Uint8Array {
	const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
	let offset = 0;
	for (const chunk of chunks) {
		bytes.set(chunk, offset);
		offset += chunk.length;
	}
	return bytes;
}

/** `readUri` resolves the URIs that `importFile` receives. */
export function createMemoryFileStorage(
	rootUri: string,
	readUri: (uri: string) => Uint8Array,
): MemoryFileStorage {
	const files = new Map<string, Uint8Array>();

	function getFile(path: string): Uint8Array {
		const bytes = files.get(path);
		if (!bytes) throw new Error(`File "${path}" does not exist`);
		return bytes;
	}

	function listPaths(directory: string): string[] {
		return [...files.keys()].filter((path) => path.startsWith(`${directory}/`));
	}

	const storage: MemoryFileStorage = {
		files,
		availableBytes: Number.MAX_SAFE_INTEGER,
		getUri: (path) => `${rootUri}${path}`,
		getSize: async (path) => files.get(path)?.length ?? null,
		readBytes: async (path) => new Uint8Array(getFile(path)),
		async writeBytes(path, bytes) {
			files.set(path, new Uint8Array(bytes));
		},
		async openWriter(path) {
			const chunks: Uint8Array[] = [];
			files.set(path, new Uint8Array());
			return {
				async write(bytes) {
					chunks.push(new Uint8Array(bytes));
				},
				async close() {
					files.set(path, concatChunks(chunks));
				},
			};
		},
		async openReader(path) {
			const bytes = getFile(path);
			return {
				size: bytes.length,
				read: async (offset, length) => bytes.slice(offset, offset + length),
				close: async () => {},
			};
		},
		async importFile(sourceUri, path) {
			files.set(path, readUri(sourceUri));
		},
		async deletePath(path) {
			for (const deletedPath of [path, ...listPaths(path)]) files.delete(deletedPath);
		},
		listFileNames: async (directory) =>
			listPaths(directory)
				.map((path) => path.slice(directory.length + 1))
				.filter((name) => !name.includes("/")),
		getDirectorySize: async (directory) =>
			listPaths(directory).reduce((total, path) => total + getFile(path).length, 0),
		getAvailableBytes: async () => storage.availableBytes,
	};
	return storage;
}
