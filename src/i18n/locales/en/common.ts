import type { ValidationCode } from "@/domain/errors";
import {
	MAX_CATEGORY_NAME_LENGTH,
	MAX_OCR_TEXT_LENGTH,
	MAX_TAG_NAME_LENGTH,
	MAX_TAGS_PER_ENTRY,
	MAX_TITLE_LENGTH,
	MAX_TODO_LENGTH,
} from "@/domain/limits";

export const common = {
	back: "Back",
	cancel: "Cancel",
	close: "Close",
	copy: "Copy",
	copied: "Copied",
	delete: "Delete",
	done: "Done",
	edit: "Edit",
	export: "Export",
	save: "Save",
	tryAgain: "Try again",
	discardTitle: "Discard your changes?",
	discardMessage: "What you entered hasn't been saved.",
	discard: "Discard",
	keepEditing: "Keep editing",
	clearText: "Clear text",
	loading: "Loading",
	actionFailed: "That didn't work. Please try again.",
	notEnoughSpace: "Not enough space",
	uncategorised: "Uncategorised",
	recognising: "Recognising…",
	imageMissing: "Image missing",
	captureBoard: "Capture board",
	scanCount_zero: "No scans",
	scanCount_one: "{{count}} scan",
	scanCount_other: "{{count, number}} scans",
	tabs: { Archive: "Archive", Organise: "Organise", Settings: "Settings" },
	enhanceModes: { original: "Original", whiteboard: "Whiteboard", greyscale: "Greyscale" },
} as const;

export const startUp = {
	cannotOpenTitle: "Couldn't open your archive",
	cannotOpenMessage:
		"Nothing has been deleted. Try again, and if it still won't open, free some space or update the app.",
	unexpectedTitle: "Something went wrong",
	unexpectedMessage: "Your saved scans are safe. Try again to go back to your archive.",
} as const;

export const validation = {
	titleEmpty: "Give the scan a title.",
	titleTooLong: `A title can have up to ${MAX_TITLE_LENGTH} characters.`,
	ocrTextTooLong: `The text can have up to ${MAX_OCR_TEXT_LENGTH.toLocaleString("en")} characters.`,
	categoryNameEmpty: "Give the category a name.",
	categoryNameTooLong: `A category name can have up to ${MAX_CATEGORY_NAME_LENGTH} characters.`,
	categoryNameTaken: "You already have a category with this name.",
	tagNameEmpty: "Give the tag a name.",
	tagNameTooLong: `A tag can have up to ${MAX_TAG_NAME_LENGTH} characters.`,
	tagNameTaken: "You already have a tag with this name.",
	tooManyTags: `A scan can have up to ${MAX_TAGS_PER_ENTRY} tags.`,
	todoEmpty: "Write what needs doing.",
	todoTooLong: `A to-do can have up to ${MAX_TODO_LENGTH} characters.`,
} satisfies Record<ValidationCode, string>;
