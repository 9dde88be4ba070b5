import { subDays } from "date-fns/subDays";
import { markEntriesBackedUp } from "@/database/backupRepository";
import type { Database } from "@/database/database";
import { createKeyValueStorage } from "@/platform/native/keyValueStorage";
import { createSettingsStore } from "@/stores/settingsStore";

const BACKUP_AGE_IN_DAYS = 7;

/** Records a backup that holds every entry older than it, so that Archive shows no reminder. */
export async function recordSampleBackup(database: Database): Promise<void> {
	const backupCreatedAt = subDays(Date.now(), BACKUP_AGE_IN_DAYS).getTime();
	const entries = await database.query<{ id: string }>(
		"SELECT id FROM entries WHERE created_at < ?",
		[backupCreatedAt],
	);
	const entryIds = entries.map(({ id }) => id);
	await database.runTransaction((transaction) => markEntriesBackedUp(transaction, entryIds));
	createSettingsStore(createKeyValueStorage()).getState().recordBackup(backupCreatedAt);
}
