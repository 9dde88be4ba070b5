import { forEachEntryPage, listRelatedRecords } from "@/database/backupRepository";
import {
	type ArchiveSnapshot,
	convertToManifestEntry,
	FORMAT_VERSION,
	type ManifestEntry,
} from "@/domain/backup/manifest";
import type { ServiceContext } from "../serviceContext";
import type { Task } from "../task";

/** Reads every record in one transaction, so that no write falls between two tables. */
export function readSnapshot(
	{ database, adapters }: Pick<ServiceContext, "database" | "adapters">,
	task: Task,
): Promise<ArchiveSnapshot> {
	return database.runTransaction(async (transaction) => {
		const entries: ManifestEntry[] = [];
		await forEachEntryPage(transaction, (page) => {
			entries.push(...page.map(convertToManifestEntry));
			return task.yieldControl();
		});
		return {
			formatVersion: FORMAT_VERSION,
			createdAt: Date.now(),
			appVersion: adapters.appVersion,
			entryCount: entries.length,
			entries,
			...(await listRelatedRecords(transaction)),
		};
	});
}
