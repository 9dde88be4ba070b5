import { BackupError } from "./backupError";
import { MANIFEST_FILE_NAME } from "./manifest";

const ABSOLUTE_PATH = /^([/\\]|[a-z]:)/i;
const PARENT_SEGMENT = /(^|[/\\])\.\.([/\\]|$)/;

export function requireSafeFileName(name: string): void {
	if (ABSOLUTE_PATH.test(name) || PARENT_SEGMENT.test(name)) {
		throw new BackupError("unsafeFileName", `"${name}" points outside the zip`);
	}
}

/** Some Windows tools separate directories with a backslash. */
export function normalizeFileName(name: string): string {
	return name.replace(/\\/g, "/");
}

/** Returns the prefix of the backup's files: "" unless it was zipped again inside a directory. */
export function findBackupRoot(fileNames: readonly string[]): string {
	const roots = fileNames
		.filter((name) => `/${name}`.endsWith(`/${MANIFEST_FILE_NAME}`))
		.map((name) => name.slice(0, -MANIFEST_FILE_NAME.length))
		.filter((root) => !root.includes("__MACOSX/"));
	if (roots.length === 0) throw new BackupError("foreignZip", `no ${MANIFEST_FILE_NAME}`);
	if (roots.length > 1) throw new BackupError("multipleBackups", `${roots.length} manifests`);
	return roots[0];
}
