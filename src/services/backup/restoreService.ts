import type { RecognitionService } from "../recognition/recognitionService";
import type { ServiceContext } from "../serviceContext";
export interface RestoreService {
	deleteStagingFiles(): Promise<void>;
}

export function createRestoreService(
	_context: ServiceContext,
	_recognition: RecognitionService,
): RestoreService {
	return { deleteStagingFiles: async () => {} };
}
