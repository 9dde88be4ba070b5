import { v4 as createUuid } from "uuid";
import { findEntry } from "@/database/entryRepository";
import type { Adjustments } from "@/domain/adjustments";
import type { DecodedPhoto } from "@/platform/photos";
import { catchWriteErrors } from "../files/catchWriteErrors";
import { writeVerifiedFile } from "../files/safeWrites";
import type { ServiceContext } from "../serviceContext";

const DRAFT_DIRECTORY = "drafts";
const DRAFT_FILE_NAME = /^(\d+)_([0-9a-f-]{36})\.photo$/;
const TEMPORARY_DRAFTS_KEY = "temporaryDrafts";

/** The largest texture that every phone's GPU accepts. A 12 MP photo fits unscaled. */
const MAX_PHOTO_LONG_EDGE = 4096;

export class UnreadablePhotoError extends Error {
	override name = "UnreadablePhotoError";
}

/** A photo that is not yet an entry. Its entry takes its id, so it cannot be saved twice. */
export interface Draft {
	id: string;
	createdAt: number;
	photoUri: string;
}

export interface DraftService {
	/** Copies a camera's temporary file before anything is done with it. */
	createDraft(temporaryUri: string): Promise<Draft>;
	/** Stores a picked file upright and without metadata, or rejects with `UnreadablePhotoError`. */
	importDraft(temporaryUri: string): Promise<Draft>;
	/** Newest first. */
	listDrafts(): Promise<Draft[]>;
	getDraft(draftId: string): Promise<Draft>;
	/** Resolves to the same object until another draft's photo is loaded. */
	loadPhoto(draftId: string): Promise<DecodedPhoto>;
	getAdjustments(draftId: string): Adjustments | null;
	storeAdjustments(draftId: string, adjustments: Adjustments): void;
	discardDraft(draftId: string): Promise<void>;
	/** Deletes the drafts whose save was committed but not cleaned up, and no others. */
	recoverDrafts(): Promise<void>;
}

function getDraftPath({ id, createdAt }: Pick<Draft, "id" | "createdAt">): string {
	return `${DRAFT_DIRECTORY}/${createdAt}_${id}.photo`;
}

function getAdjustmentsKey(draftId: string): string {
	return `draftAdjustments.${draftId}`;
}

export function createDraftService({ adapters, database }: ServiceContext): DraftService {
	const { documentFiles, temporaryFiles } = adapters;
	/** On a full disk the user must still be able to adjust the photo and save it later. */
	const keyValueStorage = catchWriteErrors(adapters.keyValueStorage);
	/** Drafts that could not be copied, as on a full disk. They use the temporary file instead. */
	const temporaryDrafts = new Map<string, Draft>(
		JSON.parse(keyValueStorage.getItem(TEMPORARY_DRAFTS_KEY) ?? "[]"),
	);
	let loadedPhoto: { draftId: string; photo: DecodedPhoto } | null = null;

	function storeTemporaryDrafts(): void {
		keyValueStorage.setItem(TEMPORARY_DRAFTS_KEY, JSON.stringify([...temporaryDrafts]));
	}

	async function storeDraft(
		temporaryUri: string,
		writeFile: (path: string) => Promise<void>,
	): Promise<Draft> {
		const draft = { id: createUuid(), createdAt: Date.now(), photoUri: temporaryUri };
		const path = getDraftPath(draft);
		try {
			await writeFile(path);
		} catch {
			temporaryDrafts.set(draft.id, draft);
			storeTemporaryDrafts();
			await documentFiles.deletePath(path);
			return draft;
		}
		// The draft is stored. A temporary file that stays behind is the system's to delete.
		await temporaryFiles.deleteFile(temporaryUri).catch(() => undefined);
		return { ...draft, photoUri: documentFiles.getUri(path) };
	}

	async function listAllDrafts(): Promise<Draft[]> {
		const drafts = [...temporaryDrafts.values()];
		for (const fileName of await documentFiles.listFileNames(DRAFT_DIRECTORY)) {
			const [, createdAt, id] = DRAFT_FILE_NAME.exec(fileName) ?? [];
			if (!id) continue;
			const photoUri = documentFiles.getUri(`${DRAFT_DIRECTORY}/${fileName}`);
			drafts.push({ id, createdAt: Number(createdAt), photoUri });
		}
		return drafts.sort((draft, other) => other.createdAt - draft.createdAt);
	}

	async function filterDrafts({ isSaved }: { isSaved: boolean }): Promise<Draft[]> {
		const drafts = await listAllDrafts();
		const entries = await Promise.all(drafts.map(({ id }) => findEntry(database, id)));
		return drafts.filter((_draft, index) => (entries[index] !== null) === isSaved);
	}

	async function decodePhoto(uri: string): Promise<DecodedPhoto> {
		try {
			return await adapters.photoDecoder.decodePhoto(uri, MAX_PHOTO_LONG_EDGE);
		} catch (cause) {
			throw new UnreadablePhotoError("photoDecoder rejected the file", { cause });
		}
	}

	const service: DraftService = {
		createDraft: (temporaryUri) =>
			storeDraft(temporaryUri, (path) => documentFiles.importFile(temporaryUri, path)),
		async importDraft(temporaryUri) {
			const photo = await decodePhoto(temporaryUri).catch(async (error) => {
				await temporaryFiles.deleteFile(temporaryUri);
				throw error;
			});
			const draft = await storeDraft(temporaryUri, (path) =>
				writeVerifiedFile(documentFiles, path, photo.bytes),
			);
			loadedPhoto = { draftId: draft.id, photo };
			return draft;
		},
		listDrafts: () => filterDrafts({ isSaved: false }),
		async getDraft(draftId) {
			const draft = (await listAllDrafts()).find(({ id }) => id === draftId);
			if (!draft) throw new Error(`No draft has id "${draftId}"`);
			return draft;
		},
		async loadPhoto(draftId) {
			if (loadedPhoto?.draftId === draftId) return loadedPhoto.photo;
			const photo = await decodePhoto((await service.getDraft(draftId)).photoUri);
			loadedPhoto = { draftId, photo };
			return photo;
		},
		getAdjustments: (draftId) =>
			JSON.parse(keyValueStorage.getItem(getAdjustmentsKey(draftId)) ?? "null"),
		storeAdjustments: (draftId, adjustments) =>
			keyValueStorage.setItem(getAdjustmentsKey(draftId), JSON.stringify(adjustments)),
		async discardDraft(draftId) {
			const draft = await service.getDraft(draftId);
			await documentFiles.deletePath(getDraftPath(draft));
			if (temporaryDrafts.delete(draftId)) {
				storeTemporaryDrafts();
				await temporaryFiles.deleteFile(draft.photoUri);
			}
			keyValueStorage.removeItem(getAdjustmentsKey(draftId));
			if (loadedPhoto?.draftId === draftId) loadedPhoto = null;
		},
		async recoverDrafts() {
			for (const { id } of await filterDrafts({ isSaved: true })) await service.discardDraft(id);
		},
	};
	return service;
}
