import type { Entry } from "@/domain/models";
import type { SqlReader } from "./database";

export type PendingEntry = Pick<Entry, "id" | "imagePath" | "width" | "height">;

export async function findNewestPendingEntry(reader: SqlReader): Promise<PendingEntry | null> {
	const [entry] = await reader.query<PendingEntry>(
		`SELECT id, image_path AS imagePath, width, height FROM entries
		WHERE ocr_status = 'pending' ORDER BY recency_key DESC LIMIT 1`,
	);
	return entry ?? null;
}
