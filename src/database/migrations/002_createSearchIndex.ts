/** Only a space separates tokens. Quoted twice: for FTS5's option parser and for SQL. */
const GRAM_TOKENIZER = `"ascii tokenchars '!""#$%&''()*+,-./:;<=>?@[\\]^_\`{|}~'"`;

export const CREATE_SEARCH_INDEX = `
-- Each entry's normalised text. A candidate from search_text_index is verified against it.
CREATE TABLE search_documents (
	recency_key INTEGER PRIMARY KEY,
	title TEXT NOT NULL,
	body TEXT NOT NULL
) STRICT;

-- In both indexes the rowid is the entry's recency_key, so matches are read newest first.
CREATE VIRTUAL TABLE search_text_index USING fts5 (
	tokens, content = '', columnsize = 0, detail = none, tokenize = ${GRAM_TOKENIZER}
);
-- refreshSearchIndex merges the segments itself, so that a bulk write merges them only once.
-- Small pages let a lookup skip through a common token's rows instead of reading them all.
INSERT INTO search_text_index (search_text_index, rank)
VALUES ('secure-delete', 1), ('automerge', 0), ('usermerge', 2), ('crisismerge', 64), ('pgsz', 1000);

-- Holds the ids of each entry's category and tags, not their names: a rename changes nothing here.
CREATE VIRTUAL TABLE search_label_index USING fts5 (
	tokens, content = '', contentless_delete = 1, detail = none, tokenize = ascii
);
-- This index is small, so it can afford to merge two segments of a level at once.
INSERT INTO search_label_index (search_label_index, rank) VALUES ('crisismerge', 2), ('pgsz', 1000);

-- Filled by the triggers below and emptied by refreshSearchIndex before each COMMIT.
CREATE TABLE stale_texts (recency_key INTEGER PRIMARY KEY) STRICT;
CREATE TABLE stale_labels (recency_key INTEGER PRIMARY KEY) STRICT;

CREATE TRIGGER mark_stale_after_entry_insert AFTER INSERT ON entries BEGIN
	INSERT INTO stale_texts VALUES (new.recency_key) ON CONFLICT DO NOTHING;
	INSERT INTO stale_labels VALUES (new.recency_key) ON CONFLICT DO NOTHING;
END;

CREATE TRIGGER mark_stale_after_entry_delete AFTER DELETE ON entries BEGIN
	INSERT INTO stale_texts VALUES (old.recency_key) ON CONFLICT DO NOTHING;
	INSERT INTO stale_labels VALUES (old.recency_key) ON CONFLICT DO NOTHING;
END;

CREATE TRIGGER mark_stale_after_text_update AFTER UPDATE OF title, ocr_text ON entries
WHEN old.title <> new.title OR old.ocr_text <> new.ocr_text BEGIN
	INSERT INTO stale_texts VALUES (new.recency_key) ON CONFLICT DO NOTHING;
END;

CREATE TRIGGER mark_stale_after_category_update AFTER UPDATE OF category_id ON entries BEGIN
	INSERT INTO stale_labels VALUES (new.recency_key) ON CONFLICT DO NOTHING;
END;

CREATE TRIGGER mark_stale_after_link_insert AFTER INSERT ON entry_tags BEGIN
	INSERT INTO stale_labels SELECT recency_key FROM entries WHERE id = new.entry_id
	ON CONFLICT DO NOTHING;
END;

CREATE TRIGGER mark_stale_after_link_delete AFTER DELETE ON entry_tags BEGIN
	INSERT INTO stale_labels SELECT recency_key FROM entries WHERE id = old.entry_id
	ON CONFLICT DO NOTHING;
END;

CREATE TRIGGER mark_stale_after_link_update AFTER UPDATE ON entry_tags BEGIN
	INSERT INTO stale_labels
	SELECT recency_key FROM entries WHERE id = old.entry_id OR id = new.entry_id
	ON CONFLICT DO NOTHING;
END;

CREATE TRIGGER reject_recency_key_update BEFORE UPDATE OF recency_key ON entries BEGIN
	SELECT RAISE(ABORT, 'entries.recency_key is immutable');
END;
`;
