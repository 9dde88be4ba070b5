const REMINDER_INTERVAL_ENTRY_COUNT = 20;

/** `dismissedCount` is the `unsavedCount` at the last dismissal, or 0 since the last backup. */
export function isReminderDue(unsavedCount: number, dismissedCount: number): boolean {
	return unsavedCount >= dismissedCount + REMINDER_INTERVAL_ENTRY_COUNT;
}
