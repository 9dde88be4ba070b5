import type { RecognitionService } from "../recognition/recognitionService";
import type { ServiceContext } from "../serviceContext";
import type { DraftService } from "./draftService";
export interface ScanService {
	/** Turns the image 90° clockwise and recognises it again. Edited text is kept unless overwriteEditedText is true. */
	rotateEntry(entryId: string, options: { overwriteEditedText: boolean }): Promise<void>;
}

export function createScanService(
	_context: ServiceContext,
	_drafts: DraftService,
	_recognition: RecognitionService,
): ScanService {
	return { rotateEntry: async () => {} };
}
