import type { BackupErrorCode } from "@/domain/backup/backupError";
import { MAX_BACKUP_ENTRY_COUNT } from "@/domain/backup/backupLimits";

const USE_ANOTHER_COPY = "Try another copy, or make a new backup.";
const CHOOSE_BACKUP = "A backup's name starts with “Wipeproof backup”.";

const errors = {
	emptyFile: {
		title: "This file is empty",
		message: "It may not have finished downloading. Download it again.",
	},
	notZip: {
		title: "This file isn't a backup",
		message: `It isn't a zip file. ${CHOOSE_BACKUP}`,
	},
	truncatedZip: {
		title: "This backup is incomplete",
		message: "The end of the file is missing. Download or copy it again.",
	},
	damagedZip: { title: "This zip file is damaged", message: USE_ANOTHER_COPY },
	unsupportedZip: {
		title: "This zip file can't be opened",
		message: "It has a password or unusual compression. Unzip it, then zip it again without them.",
	},
	foreignZip: { title: "This zip file isn't from Wipeproof", message: CHOOSE_BACKUP },
	multipleBackups: {
		title: "This zip file may hold several backups",
		message: "It has more than one manifest.json. Unzip it, then zip just the backup you want.",
	},
	newerFormat: {
		title: "Update the app to restore this backup.",
		message: "It was made by a newer version of Wipeproof.",
	},
	invalidManifest: { title: "This backup's list of scans is damaged", message: USE_ANOTHER_COPY },
	danglingReference: {
		title: "Part of this backup is missing",
		message: `It refers to a scan, tag, category or image that it doesn't list. ${USE_ANOTHER_COPY}`,
	},
	unsafeFileName: {
		title: "This backup isn't safe to open",
		message: "A file name in it points outside the backup.",
	},
	missingImage: { title: "An image is missing from this backup", message: USE_ANOTHER_COPY },
	damagedImage: { title: "An image in this backup is damaged", message: USE_ANOTHER_COPY },
	excessData: { title: "This backup holds more data than it declares", message: USE_ANOTHER_COPY },
	tooManyEntries: {
		title: "Too many scans for one backup",
		message: `A backup holds up to ${MAX_BACKUP_ENTRY_COUNT.toLocaleString("en")} scans.`,
	},
	manifestTooLarge: {
		title: "Too much text for one backup",
		message: "The list of scans is far larger than Wipeproof can open.",
	},
	imageTooLarge: {
		title: "An image is too large",
		message: "It is far larger than any scan that Wipeproof saves.",
	},
} as const satisfies Record<BackupErrorCode, { title: string; message: string }>;

export const backup = {
	errors,
	noSpaceMessage: "Free some space on your phone, then try again.",
	failedTitle: "Something went wrong",
	failedMessage: "A file couldn't be read or written. Please try again.",
	archiveUnchanged: "Your archive hasn't changed.",
	keepOpen: "Keep Wipeproof open until it finishes.",
	progress: "{{completedCount, number}} of {{totalCount, number}} scans",
	preparing: "Getting ready…",
	finishing: "Finishing…",
	cancelling: "Cancelling…",
	kilobytes: "{{size, number}} KB",
	megabytes: "{{size, number(maximumFractionDigits: 1)}} MB",
	gigabytes: "{{size, number(maximumFractionDigits: 1)}} GB",
	missingImages_one: "{{count}} scan has a missing image",
	missingImages_other: "{{count, number}} scans have a missing image",

	reminder: {
		title: "Time to back up",
		message: "{{count, number}} new scans",
		action: "Back up",
		dismiss: "Dismiss backup reminder",
	},

	create: {
		runningTitle: "Backing up",
		failedTitle: "Couldn't back up",
		sharedTitle: "Backup made",
		sharedSubtitle: "Check that it arrived, and keep it somewhere other than this phone.",
		unsharedTitle: "Backup ready",
		unsharedSubtitle: "It isn't saved anywhere yet. Send it to your files, a drive or a computer.",
		share: "Save backup",
		shareAgain: "Save another copy",
		confirmSavedTitle: "Did you save the backup?",
		confirmSavedMessage: "Wipeproof can't see whether the other app kept it.",
		confirmSaved: "Yes, it's saved",
		notSavedYet: "Not yet",
		missingImagesMessage: "The text and everything else is in the backup.",
	},

	restore: {
		checkingTitle: "Checking the backup",
		checking: "Reading the file…",
		previewTitle: "Restore this backup?",
		backupDate: "Made {{date}}",
		missingImagesMessage: "It was already missing when this backup was made.",
		chooseMode: "How to restore",
		merge: "Merge",
		mergeHint_zero: "You already have every scan in this backup",
		mergeHint_one: "Keeps your scans and adds {{count}} new one",
		mergeHint_other: "Keeps your scans and adds {{count, number}} new ones",
		replace: "Replace",
		replaceHint_zero: "Makes your archive the same as the backup",
		replaceHint_one: "Removes the {{count}} scan on this phone",
		replaceHint_other: "Removes the {{count, number}} scans on this phone",
		confirmTitle_one: "Remove {{count}} scan?",
		confirmTitle_other: "Remove {{count, number}} scans?",
		confirmMessage:
			"The backup replaces every scan, category and tag on this phone. This can't be undone.",
		runningTitle: "Restoring",
		failedTitle: "Couldn't restore",
		chooseAnotherFile: "Choose another file",
		doneTitle: "Backup restored",
		added_zero: "No scans added",
		added_one: "{{count}} scan added",
		added_other: "{{count, number}} scans added",
		addedLabels: "{{categories}} and {{tags}} added",
		skipped_one: "{{count}} scan skipped",
		skipped_other: "{{count, number}} scans skipped",
		skippedHint: "Already in your archive",
	},
} as const;
