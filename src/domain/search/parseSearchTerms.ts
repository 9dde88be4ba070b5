import { normalizeSearchText } from "./normalizeSearchText";

/** In UTF-16 code units, as a text input's `maxLength` counts them. */
export const MAX_QUERY_LENGTH = 500;

/** The distinct normalised words of `text`. An empty result means that there is no search. */
export function parseSearchTerms(text: string): string[] {
	return [...new Set(normalizeSearchText(text).split(" "))].filter((term) => term !== "");
}
