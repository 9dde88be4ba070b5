export interface FileWriter {
	/** Appends `bytes`. */
	write(bytes: Uint8Array): Promise<void>;
	close(): Promise<void>;
}

export interface FileReader {
	size: number;
	read(offset: number, length: number): Promise<Uint8Array>;
	close(): Promise<void>;
}

/**
 * One of the app's private directories. Paths are relative to it and use "/".
 * Methods that create a file also create its parent directories and replace an existing file.
 */
export interface FileStorage {
	/** The file's current URI. Never store it: iOS moves the directory when the app updates. */
	getUri(path: string): string;
	/** Resolves to null when the file does not exist. */
	getSize(path: string): Promise<number | null>;
	readBytes(path: string): Promise<Uint8Array>;
	writeBytes(path: string, bytes: Uint8Array): Promise<void>;
	openWriter(path: string): Promise<FileWriter>;
	openReader(path: string): Promise<FileReader>;
	/** Copies a file that the camera or a picker returned. */
	importFile(sourceUri: string, path: string): Promise<void>;
	/** Deletes a file or a whole directory. A missing path is not an error. */
	deletePath(path: string): Promise<void>;
	/** Names of the files directly in `directory`; empty when it does not exist. */
	listFileNames(directory: string): Promise<string[]>;
	/** Total bytes of the files under `directory`; 0 when it does not exist. */
	getDirectorySize(directory: string): Promise<number>;
	getAvailableBytes(): Promise<number>;
}
