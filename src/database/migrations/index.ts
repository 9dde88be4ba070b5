import { CREATE_ARCHIVE } from "./001_createArchive";
import { CREATE_SEARCH_INDEX } from "./002_createSearchIndex";
import { TRACK_BACKED_UP_ENTRIES } from "./003_trackBackedUpEntries";

/** `PRAGMA user_version` counts the applied ones. A released migration never changes: append one. */
export const MIGRATIONS: readonly string[] = [
	CREATE_ARCHIVE,
	CREATE_SEARCH_INDEX,
	TRACK_BACKED_UP_ENTRIES,
];
