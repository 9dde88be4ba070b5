import type { Database } from "@/database/database";
import { openDatabase } from "@/database/openDatabase";
import type { DeviceAdapters } from "@/platform/deviceAdapters";
import { type AiService, createAiService } from "./ai/aiService";
import { type BackupService, createBackupService } from "./backup/backupService";
import { createRestoreService, type RestoreService } from "./backup/restoreService";
import { createEntryService, type EntryService } from "./entries/entryService";
import { createExportService, type ExportService } from "./export/exportService";
import { deleteCacheDirectories } from "./files/cacheDirectories";
import { createImageStore } from "./files/imageStore";
import { type CategoryService, createCategoryService } from "./labels/categoryService";
import { createTagService, type TagService } from "./labels/tagService";
import {
	createRecognitionService,
	type RecognitionService,
} from "./recognition/recognitionService";
import { createDraftService, type DraftService } from "./scans/draftService";
import { createScanService, type ScanService } from "./scans/scanService";
import { type BrowseService, createBrowseService } from "./search/browseService";
import { createSearchService, type SearchService } from "./search/searchService";
import type { ServiceContext } from "./serviceContext";

export interface Services {
	database: Database;
	entries: EntryService;
	categories: CategoryService;
	tags: TagService;
	browse: BrowseService;
	search: SearchService;
	drafts: DraftService;
	scans: ScanService;
	recognition: RecognitionService;
	exports: ExportService;
	backup: BackupService;
	restore: RestoreService;
	ai: AiService;
}

function createServices(context: ServiceContext): Services {
	const entries = createEntryService(context);
	const recognition = createRecognitionService(context);
	const drafts = createDraftService(context);
	return {
		database: context.database,
		entries,
		categories: createCategoryService(context),
		tags: createTagService(context),
		browse: createBrowseService(context),
		search: createSearchService(context),
		drafts,
		scans: createScanService(context, drafts, recognition),
		recognition,
		exports: createExportService(context, entries),
		backup: createBackupService(context),
		restore: createRestoreService(context, recognition),
		ai: createAiService(context),
	};
}

/** Opens the archive and finishes the work that the last run left. Rejects if it cannot open. */
export async function startServices(adapters: DeviceAdapters): Promise<Services> {
	// An interrupted backup can leave the disk too full for SQLite to open its write-ahead log.
	await deleteCacheDirectories(adapters.cacheFiles);
	const database = await openDatabase(await adapters.openSqlConnection());
	const imageStore = createImageStore(database, adapters.documentFiles);
	const services = createServices({ adapters, database, imageStore });

	// A failed clean-up must not lock the user out of the archive; the next start-up repeats it.
	await Promise.allSettled([imageStore.deleteOrphanedFiles(), services.drafts.recoverDrafts()]);
	services.recognition.processPendingEntries();
	return services;
}
