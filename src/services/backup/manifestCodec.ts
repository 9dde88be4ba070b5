import { strToU8 } from "fflate";
import { BackupError } from "@/domain/backup/backupError";
import type { Manifest } from "@/domain/backup/manifest";
import type { Task } from "../task";

const RECORDS_PER_CHUNK = 100;
const DECODE_STEP_BYTES = 128 * 1024;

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

/** `TextDecoder` drops a byte order mark. */
export async function decodeManifestJson(bytes: Uint8Array, task: Task): Promise<unknown> {
	const decoder = new TextDecoder("utf-8", { fatal: true });
	const parts: string[] = [];
	for (let start = 0; start < bytes.length; start += DECODE_STEP_BYTES) {
		const end = start + DECODE_STEP_BYTES;
		const options = { stream: end < bytes.length };
		parts.push(rejectMalformedInput(() => decoder.decode(bytes.subarray(start, end), options)));
		await task.yieldControl();
	}
	return rejectMalformedInput(() => JSON.parse(parts.join("")));
}
