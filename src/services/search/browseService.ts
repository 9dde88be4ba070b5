import type {
	ArchiveFilter,
	ArchiveMonth,
	EntrySummary,
	GridCursor,
	GridPage,
} from "@/domain/archiveQuery";
import type { ServiceContext } from "../serviceContext";

export interface BrowseService {
	/** A null `cursor` selects the newest page. */
	getGridPage(filter: ArchiveFilter, cursor: GridCursor | null): Promise<GridPage>;
	countEntries(filter: ArchiveFilter): Promise<number>;
	/** The months that have entries, newest first. */
	listMonths(filter: ArchiveFilter): Promise<ArchiveMonth[]>;
	/** In the order of `entryIds`, without those that no longer exist. */
	getEntrySummaries(entryIds: readonly string[]): Promise<EntrySummary[]>;
}

export function createBrowseService(_context: ServiceContext): BrowseService {
	return {} as BrowseService;
}
