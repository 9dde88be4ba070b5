export type BackupErrorCode =
	| "emptyFile"
	| "notZip"
	| "truncatedZip"
	| "damagedZip"
	| "unsupportedZip"
	| "foreignZip"
	| "multipleBackups"
	| "newerFormat"
	| "invalidManifest"
	| "danglingReference"
	| "unsafeFileName"
	| "missingImage"
	| "damagedImage"
	| "excessData"
	| "tooManyEntries"
	| "manifestTooLarge"
	| "imageTooLarge";

/** A backup that cannot be written or restored. `code` selects the message that the user sees. */
export class BackupError extends Error {
	override name = "BackupError";
	readonly code: BackupErrorCode;

	constructor(code: BackupErrorCode, detail: string, options?: ErrorOptions) {
		super(`${code}: ${detail}`, options);
		this.code = code;
	}
}

export function requireWithinLimit(code: BackupErrorCode, value: number, limit: number): void {
	if (value > limit) throw new BackupError(code, `value ${value} exceeds limit ${limit}`);
}
