import { Directory, File, FileMode, Paths } from "expo-file-system";
import type { FileStorage, FileWriter } from "../fileStorage";

export function createFileStorage(root: Directory): FileStorage {
	function prepareTarget(path: string): File {
		const file = new File(root, path);
		file.parentDirectory.create({ intermediates: true, idempotent: true });
		return file;
	}

	/** Writes through a handle: on Android, `File.write` ignores a short write to a full disk. */
	async function openWriter(path: string): Promise<FileWriter> {
		const file = new File(root, path);
		file.create({ intermediates: true, overwrite: true });
		const handle = file.open(FileMode.WriteOnly);
		return {
			write: async (bytes) => handle.writeBytes(bytes),
			close: async () => handle.close(),
		};
	}

	return {
		getUri: (path) => Paths.join(root, path),
		async getSize(path) {
			const file = new File(root, path);
			return file.exists ? file.size : null;
		},
		readBytes: async (path) => new File(root, path).bytes(),
		async writeBytes(path, bytes) {
			const writer = await openWriter(path);
			await writer.write(bytes).finally(writer.close);
		},
		openWriter,
		async openReader(path) {
			const file = new File(root, path);
			const handle = file.open(FileMode.ReadOnly);
			return {
				size: file.size,
				async read(offset, length) {
					handle.offset = offset;
					return handle.readBytes(length);
				},
				close: async () => handle.close(),
			};
		},
		importFile: async (sourceUri, path) =>
			new File(sourceUri).copy(prepareTarget(path), { overwrite: true }),
		async deletePath(path) {
			// `exists` is false for the wrong kind of node, as well as for a missing one.
			const file = new File(root, path);
			const node = file.exists ? file : new Directory(root, path);
			if (node.exists) node.delete();
		},
		async listFileNames(path) {
			const directory = new Directory(root, path);
			const nodes = directory.exists ? directory.list() : [];
			return nodes.filter((node) => node instanceof File).map((file) => file.name);
		},
		async getDirectorySize(path) {
			const directory = new Directory(root, path);
			return directory.exists ? (directory.size ?? 0) : 0;
		},
		getAvailableBytes: async () => Paths.availableDiskSpace,
	};
}
