import type { EntryService } from "../entries/entryService";
import type { ServiceContext } from "../serviceContext";
export interface ExportService {
	deleteExportedFiles(): Promise<void>;
}

export function createExportService(
	_context: ServiceContext,
	_entries: EntryService,
): ExportService {
	return { deleteExportedFiles: async () => {} };
}
