import JSZip from "jszip";
import {
	createBackupBytes,
	openArchiveWith,
	openSourceArchive,
	readArchiveContents,
	restoreBytes,
	rewriteBackup,
} from "@/test/backupFixtures";
import { createBlankJpeg } from "@/test/testArchive";

const CENTRAL_HEADER_LENGTH = 46;
const SIZE_FIELD_OFFSET = 24;

let backupBytes: Uint8Array;

beforeAll(async () => {
	backupBytes = await createBackupBytes(await openSourceArchive());
});

async function expectRefusal(bytes, code) {
	const archive = await openArchiveWith("Old");
	const contents = await readArchiveContents(archive);
	await expect(restoreBytes(archive, bytes)).rejects.toMatchObject({ name: "BackupError", code });
	expect(await readArchiveContents(archive)).toEqual(contents);
	expect(archive.adapters.cacheFiles.files.size).toBe(0);
}

function createZip(contentByName) {
	const zip = new JSZip();
	for (const [name, content] of Object.entries(contentByName)) zip.file(name, content);
	return zip.generateAsync({ type: "uint8array", compression: "DEFLATE" });
}

function invertByte(bytes, offset) {
	return bytes.map((byte, index) => (index === offset ? ~byte : byte));
}

const findOffset = (bytes, text) => Buffer.from(bytes).indexOf(text);

/** Changes the uncompressed size that the central directory gives for `name`. */
function declareSize(bytes, name, size) {
	const buffer = Buffer.from(bytes);
	buffer.writeUInt32LE(size, buffer.lastIndexOf(name) - CENTRAL_HEADER_LENGTH + SIZE_FIELD_OFFSET);
	return buffer;
}

it.each([
	["an empty file", "emptyFile", () => new Uint8Array()],
	["a renamed JPEG", "notZip", () => createBlankJpeg(nodeRuntime.graphics, 40, 30)],
	["a truncated zip", "truncatedZip", () => backupBytes.slice(0, backupBytes.length / 2)],
	["another app's zip", "foreignZip", () => createZip({ "notes.txt": "hello" })],
	["another app's manifest", "foreignZip", () => createZip({ "manifest.json": '{"name":"x"}' })],
	[
		"a zip of two backups",
		"multipleBackups",
		() => createZip({ "a/manifest.json": "{}", "b/manifest.json": "{}" }),
	],
	["a manifest that is not JSON", "invalidManifest", () => createZip({ "manifest.json": "{" })],
	[
		"a manifest that is not UTF-8",
		"invalidManifest",
		() => createZip({ "manifest.json": Buffer.from('{"title":"Café"}', "latin1") }),
	],
	[
		"a newer format that shares no other field",
		"newerFormat",
		() => createZip({ "manifest.json": '{"formatVersion":2,"boards":{}}' }),
	],
	[
		"one inverted image byte",
		"damagedImage",
		() => invertByte(backupBytes, findOffset(backupBytes, "JFIF") + 100),
	],
	[
		"one changed letter in the manifest",
		"damagedZip",
		() =>
			Buffer.from(backupBytes).fill(
				"s",
				findOffset(backupBytes, "milk"),
				findOffset(backupBytes, "milk") + 1,
			),
	],
	[
		"a manifest that declares 1 GB",
		"manifestTooLarge",
		() => declareSize(backupBytes, "manifest.json", 1e9),
	],
	[
		"a manifest that inflates past its declared size",
		"excessData",
		async () =>
			declareSize(await createZip({ "manifest.json": " ".repeat(1e6) }), "manifest.json", 100),
	],
])("refuses %s with %s", async (_description, code, createBytes) => {
	await expectRefusal(await createBytes(), code);
});

const renameFirstImage = (name) => (manifest) => {
	manifest.entries[0].imagePath = name;
	manifest.images[0].name = name;
};
const editFirstRecord = (listName, changes) => (manifest) =>
	Object.assign(manifest[listName][0], changes);

it.each([
	["a newer format", "newerFormat", (manifest) => Object.assign(manifest, { formatVersion: 2 })],
	[
		"a null format",
		"invalidManifest",
		(manifest) => Object.assign(manifest, { formatVersion: null }),
	],
	["a missing image", "missingImage", ({ images }, zip) => zip.remove(images[3].name)],
	["an unlisted image", "danglingReference", ({ images }) => images.pop()],
	["a dangling category", "danglingReference", ({ categories }) => categories.pop()],
	["a dangling tag", "danglingReference", ({ tags }) => tags.pop()],
	["a dangling entry", "danglingReference", editFirstRecord("aiResults", { entryId: "x" })],
	["a dangling AI result", "danglingReference", editFirstRecord("todos", { aiResultId: "x" })],
	["an image name with ..", "unsafeFileName", renameFirstImage("images/../../wipeproof.db")],
	["an image name with ..\\", "unsafeFileName", renameFirstImage("..\\board.jpg")],
	["an absolute image name", "unsafeFileName", renameFirstImage("/data/board.jpg")],
	["an image name with a drive", "unsafeFileName", renameFirstImage("C:\\board.jpg")],
	["an extra file named with ..", "unsafeFileName", (_manifest, zip) => zip.file("../x.jpg", "x")],
	["a duplicate id", "invalidManifest", ({ tags }) => tags.push({ ...tags[0], name: "other" })],
	[
		"a wrong entryCount",
		"invalidManifest",
		(manifest) => Object.assign(manifest, { entryCount: 3 }),
	],
	[
		"a title of 121 characters",
		"invalidManifest",
		editFirstRecord("entries", { title: "a".repeat(121) }),
	],
	["a date out of range", "invalidManifest", editFirstRecord("entries", { createdAt: 1e13 })],
	[
		"a summary without text",
		"invalidManifest",
		editFirstRecord("aiResults", { summaryText: null }),
	],
	[
		"21 tags on an entry",
		"invalidManifest",
		({ entries, tags, entryTags }) => {
			for (let index = 0; index < 21; index++) {
				tags.push({ id: `${index}`, name: `${index}` });
				entryTags.push({ entryId: entries[1].id, tagId: `${index}` });
			}
		},
	],
	[
		"100,001 entries",
		"tooManyEntries",
		(manifest) => Object.assign(manifest, { entries: Array(100_001).fill({}) }),
	],
	["an image that declares 1 GB", "imageTooLarge", editFirstRecord("images", { size: 1e9 })],
	["an image larger than declared", "excessData", editFirstRecord("images", { size: 10 })],
])("refuses %s with %s", async (_description, code, editBackup) => {
	await expectRefusal(await rewriteBackup(backupBytes, editBackup), code);
});
