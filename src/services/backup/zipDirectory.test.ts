import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import fc from "fast-check";
import { createBackupBytes, openSourceArchive, rewriteBackup } from "@/test/backupFixtures";
import { createTask } from "../task";
import { readBackupFile } from "./readBackupFile";
import { readZipFile } from "./readZipFile";
import { listZipFiles } from "./zipDirectory";
import { createZipWriter } from "./zipWriter";

function createReader(bytes) {
	return {
		size: bytes.length,
		read: async (offset, length) => bytes.subarray(offset, offset + length),
		close: async () => {},
	};
}

async function writeZip(contents) {
	const chunks = [];
	const zip = createZipWriter(async (chunk) => void chunks.push(chunk), createTask());
	for (const [index, content] of contents.entries()) await zip.addFile(`${index}`, [content]);
	await zip.finish();
	return Buffer.concat(chunks);
}

function runInfoZip(text, options) {
	const directory = mkdtempSync(path.join(tmpdir(), "wipeproof-test-"));
	writeFileSync(path.join(directory, "note.txt"), text);
	execFileSync("zip", [...options, "out.zip", "note.txt"], { cwd: directory });
	const bytes = readFileSync(path.join(directory, "out.zip"));
	rmSync(directory, { recursive: true });
	return bytes;
}

async function collectChunks(readChunks) {
	const chunks = [];
	await readChunks(async (chunk) => void chunks.push(chunk));
	return Buffer.concat(chunks);
}

async function readFirstFile(bytes) {
	const reader = createReader(bytes);
	const [file] = await listZipFiles(reader, createTask());
	return collectChunks((consumeChunk) => readZipFile(reader, file, "damagedZip", consumeChunk));
}

async function readWholeBackup(bytes) {
	const task = createTask();
	const { manifest, readImage } = await readBackupFile(createReader(bytes), task);
	const images = await Promise.all(
		manifest.images.map((image) =>
			collectChunks((consumeChunk) => readImage(image, task, consumeChunk)),
		),
	);
	return { manifest, images: images.map((image) => image.toString("hex")) };
}

it.each([65_535, 65_536])(
	"lists %i files, on either side of where ZIP64 starts",
	async (count) => {
		const bytes = await writeZip(Array(count).fill(new Uint8Array(1)));
		expect((await listZipFiles(createReader(bytes), createTask())).length).toBe(count);
	},
	120_000,
);

it("reads a file whose content holds zip signatures", async () => {
	const content = Buffer.from(`PK\x07\x08PK\x05\x06PK\x03\x04${"x".repeat(40)}`);
	expect(await readFirstFile(await writeZip([content]))).toEqual(content);
});

it("reads the ZIP64 sizes that Info-ZIP writes", async () => {
	const text = "buy milk ".repeat(100);
	expect(`${await readFirstFile(runInfoZip(text, ["-fz"]))}`).toBe(text);
});

it("names a password as the reason for a refusal", async () => {
	await expect(readFirstFile(runInfoZip("text", ["-P", "secret"]))).rejects.toMatchObject({
		code: "unsupportedZip",
	});
});

it.each([
	["stored", (bytes) => bytes],
	["deflated", (bytes) => rewriteBackup(bytes, () => {})],
])("reads a %s backup with any byte inverted correctly or not at all", async (_kind, repack) => {
	const bytes = await repack(await createBackupBytes(await openSourceArchive()));
	const expectedBackup = await readWholeBackup(bytes);
	await fc.assert(
		fc.asyncProperty(fc.noBias(fc.nat(bytes.length - 1)), async (offset) => {
			const damagedBytes = bytes.slice();
			damagedBytes[offset] ^= 0xff;
			await readWholeBackup(damagedBytes).then(
				(backup) => expect(backup).toEqual(expectedBackup),
				(error) => expect(error.name).toBe("BackupError"),
			);
		}),
		{ seed: 1, numRuns: 1000 },
	);
});
