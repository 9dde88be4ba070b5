const REMINDER_INTERVAL_ENTRY_COUNT = 20;

/** `dismissedCount` is the `countWithoutBackup` at the last dismissal, or 0 since the last backup. */
export function isReminderDue(countWithoutBackup: number, dismissedCount: number): boolean {
	return countWithoutBackup >= dismissedCount + REMINDER_INTERVAL_ENTRY_COUNT;
}
