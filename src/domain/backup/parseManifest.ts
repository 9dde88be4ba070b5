import { z } from "zod";
import { BackupError, requireWithinLimit } from "./backupError";
import { MAX_BACKUP_ENTRY_COUNT } from "./backupLimits";
import {
	FORMAT_VERSION,
	headerSchema,
	type ListName,
	type Manifest,
	RECORD_SCHEMAS,
} from "./manifest";
import { validateReferences } from "./validateReferences";

const RECORDS_PER_BATCH = 100;

/** Every format has this field. With the wrong type, it marks a damaged manifest, not a foreign one. */
const versionSchema = z.looseObject({ formatVersion: z.union([z.number(), z.string(), z.null()]) });
const listSchema = z.array(z.unknown());

function parseField<Value>(schema: z.ZodType<Value>, value: unknown, field: string): Value {
	const result = schema.safeParse(value);
	if (result.success) return result.data;
	const [{ path, message }] = result.error.issues;
	throw new BackupError("invalidManifest", `${[field, ...path].join(".")}: ${message}`);
}

/** Validates parsed JSON. It awaits `onBatch` between records, so that a long parse can yield. */
export async function parseManifest(
	json: unknown,
	onBatch: () => Promise<void>,
): Promise<Manifest> {
	const { data } = versionSchema.safeParse(json);
	if (!data) throw new BackupError("foreignZip", "the manifest has no formatVersion");
	const fields = data;
	if (Number(fields.formatVersion) > FORMAT_VERSION) {
		throw new BackupError("newerFormat", `formatVersion is ${fields.formatVersion}`);
	}

	const header = parseField(headerSchema, fields, "manifest");
	requireWithinLimit("tooManyEntries", header.entryCount, MAX_BACKUP_ENTRY_COUNT);
	const entryCount = parseField(listSchema, fields.entries, "entries").length;
	requireWithinLimit("tooManyEntries", entryCount, MAX_BACKUP_ENTRY_COUNT);
	if (entryCount !== header.entryCount) {
		throw new BackupError(
			"invalidManifest",
			`entryCount is ${header.entryCount}, but entries has length ${entryCount}`,
		);
	}

	async function parseList<Value>(name: ListName, schema: z.ZodType<Value>): Promise<Value[]> {
		const records: Value[] = [];
		for (const record of parseField(listSchema, fields[name], name)) {
			if (records.length % RECORDS_PER_BATCH === 0) await onBatch();
			records.push(parseField(schema, record, `${name}.${records.length}`));
		}
		return records;
	}

	const manifest: Manifest = {
		...header,
		categories: await parseList("categories", RECORD_SCHEMAS.categories),
		tags: await parseList("tags", RECORD_SCHEMAS.tags),
		entries: await parseList("entries", RECORD_SCHEMAS.entries),
		entryTags: await parseList("entryTags", RECORD_SCHEMAS.entryTags),
		aiResults: await parseList("aiResults", RECORD_SCHEMAS.aiResults),
		todos: await parseList("todos", RECORD_SCHEMAS.todos),
		images: await parseList("images", RECORD_SCHEMAS.images),
		missingImages: await parseList("missingImages", RECORD_SCHEMAS.missingImages),
	};
	validateReferences(manifest);
	return manifest;
}
