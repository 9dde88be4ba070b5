export const CREATE_ARCHIVE = `
CREATE TABLE categories (
	id TEXT PRIMARY KEY,
	name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
	name_key TEXT NOT NULL UNIQUE,
	colour TEXT NOT NULL CHECK (length(colour) = 7 AND colour GLOB '#*'),
	sort_order INTEGER NOT NULL
) STRICT;

CREATE TABLE tags (
	id TEXT PRIMARY KEY,
	name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
	name_key TEXT NOT NULL UNIQUE
) STRICT;

-- recency_key is created_at * 1000 plus a tie-breaker, so row order is archive order.
-- The large columns come last: SQLite stops reading a row at the last column that a query needs.
CREATE TABLE entries (
	recency_key INTEGER PRIMARY KEY,
	id TEXT NOT NULL UNIQUE,
	title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
	title_edited INTEGER NOT NULL CHECK (title_edited IN (0, 1)),
	image_path TEXT NOT NULL,
	thumb_path TEXT NOT NULL,
	width INTEGER NOT NULL CHECK (width > 0),
	height INTEGER NOT NULL CHECK (height > 0),
	enhance_mode TEXT NOT NULL CHECK (enhance_mode IN ('original', 'whiteboard', 'greyscale')),
	category_id TEXT REFERENCES categories (id) ON DELETE SET NULL,
	ocr_status TEXT NOT NULL CHECK (ocr_status IN ('pending', 'done', 'failed', 'empty')),
	ocr_edited INTEGER NOT NULL CHECK (ocr_edited IN (0, 1)),
	created_at INTEGER NOT NULL,
	updated_at INTEGER NOT NULL,
	ocr_text TEXT NOT NULL CHECK (length(ocr_text) <= 20000),
	word_boxes TEXT NOT NULL
) STRICT;
CREATE INDEX entries_by_category ON entries (category_id);
CREATE INDEX pending_entries ON entries (recency_key) WHERE ocr_status = 'pending';

-- The rowid keeps an entry's tags in the order they were added.
CREATE TABLE entry_tags (
	entry_id TEXT NOT NULL REFERENCES entries (id) ON DELETE CASCADE,
	tag_id TEXT NOT NULL REFERENCES tags (id) ON DELETE CASCADE,
	UNIQUE (entry_id, tag_id)
) STRICT;
CREATE INDEX entry_tags_by_tag ON entry_tags (tag_id, entry_id);

CREATE TABLE ai_results (
	id TEXT PRIMARY KEY,
	entry_id TEXT NOT NULL REFERENCES entries (id) ON DELETE CASCADE,
	kind TEXT NOT NULL CHECK (kind IN ('summary', 'todos')),
	summary_text TEXT CHECK ((summary_text IS NOT NULL) = (kind = 'summary')),
	edited INTEGER NOT NULL CHECK (edited IN (0, 1)),
	created_at INTEGER NOT NULL,
	UNIQUE (entry_id, kind)
) STRICT;

CREATE TABLE todos (
	id TEXT PRIMARY KEY,
	ai_result_id TEXT NOT NULL REFERENCES ai_results (id) ON DELETE CASCADE,
	text TEXT NOT NULL CHECK (length(text) BETWEEN 1 AND 200),
	done INTEGER NOT NULL CHECK (done IN (0, 1)),
	position INTEGER NOT NULL
) STRICT;
CREATE INDEX todos_by_result ON todos (ai_result_id, position);

-- The only image files that clean-up may delete. 'reserved': about to be written for a row that
-- is not committed yet. 'released': its row is gone. A new database lists none, so it deletes none.
CREATE TABLE unreferenced_files (
	path TEXT PRIMARY KEY,
	state TEXT NOT NULL CHECK (state IN ('reserved', 'released'))
) STRICT, WITHOUT ROWID;

CREATE TRIGGER reference_files_after_insert AFTER INSERT ON entries BEGIN
	DELETE FROM unreferenced_files WHERE path IN (new.image_path, new.thumb_path);
END;

CREATE TRIGGER release_files_after_delete AFTER DELETE ON entries BEGIN
	INSERT OR REPLACE INTO unreferenced_files
	VALUES (old.image_path, 'released'), (old.thumb_path, 'released');
END;

CREATE TRIGGER exchange_files_after_update AFTER UPDATE OF image_path, thumb_path ON entries BEGIN
	INSERT OR REPLACE INTO unreferenced_files
	VALUES (old.image_path, 'released'), (old.thumb_path, 'released');
	DELETE FROM unreferenced_files WHERE path IN (new.image_path, new.thumb_path);
END;
`;
