export class StorageFullError extends Error {
	override name = "StorageFullError";
}

export type ValidationCode =
	| "titleEmpty"
	| "titleTooLong"
	| "ocrTextTooLong"
	| "categoryNameEmpty"
	| "categoryNameTooLong"
	| "categoryNameTaken"
	| "tagNameEmpty"
	| "tagNameTooLong"
	| "tagNameTaken"
	| "tooManyTags"
	| "todoEmpty"
	| "todoTooLong";

/** Input that breaks a rule of the archive. `code` selects the message that the user sees. */
export class ValidationError extends Error {
	override name = "ValidationError";
	readonly code: ValidationCode;

	constructor(code: ValidationCode) {
		super(`Validation failed with code "${code}"`);
		this.code = code;
	}
}
