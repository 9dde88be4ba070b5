import { strToU8 } from "fflate";
import { BackupError } from "@/domain/backup/backupError";
import type { Manifest } from "@/domain/backup/manifest";
import type { Task } from "../task";
import type { ChunkConsumer } from "./readZipFile";

const RECORDS_PER_CHUNK = 100;

/**
 * Encodes `fields` as members of a JSON object, one record a line, without ever building the whole
 * text. `opening` precedes the first member, so that a later call can continue the same object.
 */
export async function encodeManifestFields(
	opening: "{" | ",",
	fields: Partial<Manifest>,
	task: Task,
): Promise<Uint8Array[]> {
	const chunks: Uint8Array[] = [];
	for (const [name, value] of Object.entries(fields)) {
		const prefix = `${chunks.length === 0 ? opening : ","}\n"${name}": `;
		if (!Array.isArray(value)) {
			chunks.push(strToU8(prefix + JSON.stringify(value)));
			continue;
		}
		chunks.push(strToU8(`${prefix}[`));
		for (let start = 0; start < value.length; start += RECORDS_PER_CHUNK) {
			const records: unknown[] = value.slice(start, start + RECORDS_PER_CHUNK);
			const lines = records.map((record) => `\n${JSON.stringify(record)}`);
			chunks.push(strToU8((start === 0 ? "" : ",") + lines.join()));
			await task.yieldControl();
		}
		chunks.push(strToU8("]"));
	}
	return chunks;
}

export const MANIFEST_CLOSING = strToU8("\n}\n");

function rejectMalformedInput<Value>(parse: () => Value): Value {
	try {
		return parse();
	} catch (error) {
		throw new BackupError("invalidManifest", "not JSON in UTF-8", { cause: error });
	}
}

/** Parses the bytes that `readChunks` streams. `TextDecoder` drops a byte order mark. */
export async function decodeManifestJson(
	readChunks: (consumeChunk: ChunkConsumer) => Promise<void>,
): Promise<unknown> {
	const decoder = new TextDecoder("utf-8", { fatal: true });
	let text = "";
	await readChunks(async (chunk) => {
		text += rejectMalformedInput(() => decoder.decode(chunk, { stream: true }));
	});
	return rejectMalformedInput(() => JSON.parse(text + decoder.decode()));
}
