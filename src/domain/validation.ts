import { type ValidationCode, ValidationError } from "./errors";
import {
	MAX_CATEGORY_NAME_LENGTH,
	MAX_OCR_TEXT_LENGTH,
	MAX_TAG_NAME_LENGTH,
	MAX_TITLE_LENGTH,
	MAX_TODO_LENGTH,
} from "./limits";
import { countCodePoints } from "./text/characters";
import { cleanMultilineText, cleanSingleLineText, cleanTagName } from "./text/names";

/** The rule for one text field, shared by its form and its service. */
export interface TextRule {
	cleanText: (text: string) => string;
	maxLength: number;
	/** Null when the field may be empty. */
	emptyCode: ValidationCode | null;
	tooLongCode: ValidationCode;
}

export const TITLE_RULE: TextRule = {
	cleanText: cleanSingleLineText,
	maxLength: MAX_TITLE_LENGTH,
	emptyCode: "titleEmpty",
	tooLongCode: "titleTooLong",
};

export const OCR_TEXT_RULE: TextRule = {
	cleanText: cleanMultilineText,
	maxLength: MAX_OCR_TEXT_LENGTH,
	emptyCode: null,
	tooLongCode: "ocrTextTooLong",
};

export const CATEGORY_NAME_RULE: TextRule = {
	cleanText: cleanSingleLineText,
	maxLength: MAX_CATEGORY_NAME_LENGTH,
	emptyCode: "categoryNameEmpty",
	tooLongCode: "categoryNameTooLong",
};

export const TAG_NAME_RULE: TextRule = {
	cleanText: cleanTagName,
	maxLength: MAX_TAG_NAME_LENGTH,
	emptyCode: "tagNameEmpty",
	tooLongCode: "tagNameTooLong",
};

export const TODO_RULE: TextRule = {
	cleanText: cleanSingleLineText,
	maxLength: MAX_TODO_LENGTH,
	emptyCode: "todoEmpty",
	tooLongCode: "todoTooLong",
};

/** Returns the code of the rule that `text` breaks, or null when it is valid. */
export function validateText(rule: TextRule, text: string): ValidationCode | null {
	const length = countCodePoints(rule.cleanText(text));
	if (length === 0) return rule.emptyCode;
	return length > rule.maxLength ? rule.tooLongCode : null;
}

/** Returns `text` in its stored form, or throws a `ValidationError`. */
export function parseText(rule: TextRule, text: string): string {
	const code = validateText(rule, text);
	if (code) throw new ValidationError(code);
	return rule.cleanText(text);
}
