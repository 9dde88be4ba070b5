import type { Adjustments } from "@/domain/adjustments";
import { drawBoardPhoto } from "./syntheticPhotos";
import type { TestAdapters } from "./testAdapters";
import type { TestArchive } from "./testArchive";

export const DEFAULT_ADJUSTMENTS: Adjustments = {
	corners: null,
	quarterTurns: 0,
	enhanceMode: "whiteboard",
};

/** Returns the URI of a file outside the app, as the camera or the picker would. */
export function addExternalPhoto(
	adapters: TestAdapters,
	bytes: Uint8Array = drawBoardPhoto(adapters.graphics, { width: 200, height: 150 }),
): string {
	adapters.externalFiles.files.set("photo.jpg", bytes);
	return adapters.externalFiles.getUri("photo.jpg");
}

/** Resolves to the new draft's id. */
export async function addDraft(
	{ adapters, services }: TestArchive,
	bytes?: Uint8Array,
): Promise<string> {
	return (await services.drafts.createDraft(addExternalPhoto(adapters, bytes))).id;
}
