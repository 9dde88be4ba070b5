import type { FileStorage } from "@/platform/fileStorage";

/** Every directory that the app creates in the cache. */
export const CACHE_DIRECTORIES = {
	exports: "exports",
	backups: "backups",
	restoreStaging: "restore",
};

/** For start-up, when no receiving app is reading the files any more. Never rejects. */
export async function deleteCacheDirectories(cacheFiles: FileStorage): Promise<void> {
	await Promise.allSettled(
		Object.values(CACHE_DIRECTORIES).map((directory) => cacheFiles.deletePath(directory)),
	);
}
