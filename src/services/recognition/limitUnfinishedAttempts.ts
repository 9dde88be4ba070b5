import type { KeyValueStorage } from "@/platform/system";

const ATTEMPTS_KEY = "recognitionAttempts";

/** More than 1, because the user or the system can also terminate the app during recognition. */
const MAX_UNFINISHED_ATTEMPT_COUNT = 3;

interface Attempts {
	imagePath: string;
	unfinishedCount: number;
}

/**
 * Runs `recognize`, or rejects if its last attempts on `imagePath` never finished. Pending entries
 * resume at start-up, so an image that crashes the engine would otherwise crash every start.
 */
export async function limitUnfinishedAttempts<Result>(
	storage: KeyValueStorage,
	imagePath: string,
	recognize: () => Promise<Result>,
): Promise<Result> {
	try {
		const previous: Attempts | null = JSON.parse(storage.getItem(ATTEMPTS_KEY) ?? "null");
		const unfinishedCount = previous?.imagePath === imagePath ? previous.unfinishedCount : 0;
		if (unfinishedCount >= MAX_UNFINISHED_ATTEMPT_COUNT) {
			throw new Error(`${unfinishedCount} attempts on "${imagePath}" did not finish`);
		}
		const attempts: Attempts = { imagePath, unfinishedCount: unfinishedCount + 1 };
		storage.setItem(ATTEMPTS_KEY, JSON.stringify(attempts));
		return await recognize();
	} finally {
		storage.removeItem(ATTEMPTS_KEY);
	}
}
