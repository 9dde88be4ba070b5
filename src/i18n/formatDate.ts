import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";

/** "9 Jan", for a list that already names the year. */
export function formatDay(timestamp: number): string {
	return format(timestamp, "d MMM");
}

/** "9 Jan" in the current year, otherwise "9 Jan 2025". */
export function formatShortDate(timestamp: number): string {
	return isThisYear(timestamp) ? formatDay(timestamp) : format(timestamp, "d MMM yyyy");
}

/** "January 2027". */
export function formatMonth(timestamp: number): string {
	return format(timestamp, "MMMM yyyy");
}

/** "Sat 9 Jan 2027 · 18:42". */
export function formatDateTime(timestamp: number): string {
	return format(timestamp, "EEE d MMM yyyy · HH:mm");
}

/** "9 Jan · 18:42". */
export function formatShortDateTime(timestamp: number): string {
	return `${formatShortDate(timestamp)} · ${format(timestamp, "HH:mm")}`;
}
