import { v4 as createUuid } from "uuid";
import type { Database } from "@/database/database";
import {
	deleteUnreferencedPaths,
	insertReservedPaths,
	listUnreferencedFiles,
} from "@/database/unreferencedFileRepository";
import type { Entry } from "@/domain/models";
import type { FileStorage } from "@/platform/fileStorage";
import { createTask } from "../task";

export const IMAGE_DIRECTORY = "images";

export type ImagePaths = Pick<Entry, "imagePath" | "thumbPath">;

/** A changed image gets new paths: image caches key on the name, and no file is ever overwritten. */
export function createImagePaths(): ImagePaths {
	const baseName = `${IMAGE_DIRECTORY}/${createUuid()}`;
	return { imagePath: `${baseName}.jpg`, thumbPath: `${baseName}.thumb.jpg` };
}

/** Keeps image files in step with entry rows. It deletes only paths listed in `unreferenced_files`. */
export interface ImageStore {
	/**
	 * Runs `work`, which writes the files at `paths` and then commits the rows that refer to them.
	 * Afterwards it deletes those that no row refers to, and the files of rows that `work` removed.
	 */
	withReservedPaths<Result>(paths: readonly string[], work: () => Promise<Result>): Promise<Result>;
	/** Runs `work`, during which the files of deleted or changed entries stay on disk. */
	withRetainedFiles<Result>(work: () => Promise<Result>): Promise<Result>;
	/** Deletes the files of deleted entries. */
	deleteReleasedFiles(): Promise<void>;
	/** Also deletes the files of interrupted writes, so it must finish before any write starts. */
	deleteOrphanedFiles(): Promise<void>;
}

/** Resolves to the paths that were deleted. One that fails does not keep the others on disk. */
async function tryDeletePaths(storage: FileStorage, paths: readonly string[]): Promise<string[]> {
	const task = createTask();
	const deletedPaths: string[] = [];
	for (const path of paths) {
		const [{ status }] = await Promise.allSettled([storage.deletePath(path)]);
		if (status === "fulfilled") deletedPaths.push(path);
		await task.yieldControl();
	}
	return deletedPaths;
}

export function createImageStore(database: Database, documentFiles: FileStorage): ImageStore {
	let retainCount = 0;

	async function deleteFiles(isAbandoned: (reservedPath: string) => boolean): Promise<void> {
		try {
			const paths = (await listUnreferencedFiles(database))
				.filter(({ path, state }) => (state === "released" ? retainCount === 0 : isAbandoned(path)))
				.map(({ path }) => path);
			const deletedPaths = await tryDeletePaths(documentFiles, paths);
			if (deletedPaths.length === 0) return;
			await database.runTransaction((transaction) =>
				deleteUnreferencedPaths(transaction, deletedPaths),
			);
		} catch {
			// The paths stay listed and the next start-up retries. The caller's own change is complete.
		}
	}

	return {
		async withReservedPaths(paths, work) {
			await database.runTransaction((transaction) => insertReservedPaths(transaction, paths));
			try {
				return await work();
			} finally {
				const ownPaths = new Set(paths);
				await deleteFiles((path) => ownPaths.has(path));
			}
		},
		async withRetainedFiles(work) {
			retainCount++;
			try {
				return await work();
			} finally {
				retainCount--;
				await deleteFiles(() => false);
			}
		},
		deleteReleasedFiles: () => deleteFiles(() => false),
		deleteOrphanedFiles: () => deleteFiles(() => true),
	};
}
