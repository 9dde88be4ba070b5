export const TRACK_BACKED_UP_ENTRIES = `
-- The entries that some backup file holds. A date cannot tell: Merge mixes old entries of both kinds.
CREATE TABLE backed_up_entries (
	entry_id TEXT PRIMARY KEY REFERENCES entries (id) ON DELETE CASCADE
) STRICT, WITHOUT ROWID;
`;
