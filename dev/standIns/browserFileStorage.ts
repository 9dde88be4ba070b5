import { clear, createStore, entries, set, type UseStore } from "idb-keyval";
import type { FileStorage } from "@/platform/fileStorage";
import { createBlob, fetchBlob, readBlobBytes } from "./browserBlobs";

type StorageName = "documents" | "cache";

/**
 * Seeded files are one record, in which paths that share a Blob store its bytes once. Every later
 * change is a record of its own, keyed by path, with null for a deleted file. This key sorts first.
 */
const SEEDED_FILES_KEY = "";
type StoredValue = Map<string, Blob> | Blob | null;

/** Fails to load as an image, as a missing file does, without a network error in the console. */
const MISSING_FILE_URI = "data:,";

function openStore(name: StorageName): UseStore {
	return createStore(`wipeproof-${name}`, "files");
}

async function loadFiles(store: UseStore): Promise<Map<string, Blob>> {
	let files = new Map<string, Blob>();
	for (const [path, value] of await entries<string, StoredValue>(store)) {
		if (value instanceof Map) files = value;
		else if (value) files.set(path, value);
		else files.delete(path);
	}
	return files;
}

export async function resetBrowserFiles(
	name: StorageName,
	files: Map<string, Blob>,
): Promise<void> {
	const store = openStore(name);
	await clear(store);
	await set(SEEDED_FILES_KEY, files, store);
}

/** Keeps files in IndexedDB, so that they survive a reload. */
export async function openBrowserFileStorage(
	name: StorageName,
	availableBytes: number,
): Promise<FileStorage> {
	const store = openStore(name);
	const files = await loadFiles(store);
	const uriByPath = new Map<string, string>();

	function getFile(path: string): Blob {
		const file = files.get(path);
		if (!file) throw new Error(`File "${path}" does not exist`);
		return file;
	}

	async function setFile(path: string, file: Blob | null): Promise<void> {
		await set(path, file, store);
		if (file) files.set(path, file);
		else files.delete(path);
		uriByPath.delete(path);
	}

	function listPaths(directory: string): string[] {
		return [...files.keys()].filter((path) => path.startsWith(`${directory}/`));
	}

	return {
		getUri(path) {
			if (!files.has(path)) return MISSING_FILE_URI;
			const uri = uriByPath.get(path) ?? URL.createObjectURL(getFile(path));
			uriByPath.set(path, uri);
			return uri;
		},
		getSize: async (path) => files.get(path)?.size ?? null,
		readBytes: async (path) => readBlobBytes(getFile(path)),
		writeBytes: (path, bytes) => setFile(path, createBlob(bytes)),
		async openWriter(path) {
			const chunks: Blob[] = [];
			await setFile(path, new Blob());
			return {
				write: async (bytes) => void chunks.push(createBlob(bytes)),
				close: () => setFile(path, new Blob(chunks)),
			};
		},
		async openReader(path) {
			const file = getFile(path);
			return {
				size: file.size,
				read: (offset, length) => readBlobBytes(file.slice(offset, offset + length)),
				close: async () => {},
			};
		},
		importFile: async (sourceUri, path) => setFile(path, await fetchBlob(sourceUri)),
		async deletePath(path) {
			const deletedPaths = files.has(path) ? [path] : listPaths(path);
			await Promise.all(deletedPaths.map((deletedPath) => setFile(deletedPath, null)));
		},
		listFileNames: async (directory) =>
			listPaths(directory)
				.map((path) => path.slice(directory.length + 1))
				.filter((fileName) => !fileName.includes("/")),
		getDirectorySize: async (directory) =>
			listPaths(directory).reduce((total, path) => total + getFile(path).size, 0),
		getAvailableBytes: async () => availableBytes,
	};
}
