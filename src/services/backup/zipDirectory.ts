import { strFromU8 } from "fflate";
import { BackupError, requireWithinLimit } from "@/domain/backup/backupError";
import { MAX_ZIP_DIRECTORY_BYTES, MAX_ZIP_FILE_COUNT } from "@/domain/backup/backupLimits";
import type { FileReader } from "@/platform/fileStorage";
import type { Task } from "../task";

// The numeric offsets are those of PKWARE's APPNOTE, section 4.3. All fields are little-endian.

const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const CENTRAL_HEADER = { signature: 0x02014b50, length: 46 };
const END_RECORD = { signature: 0x06054b50, length: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const ZIP64_END_RECORD_LENGTH = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
/** In a 32-bit field: the value is in the ZIP64 extra field. */
const ZIP64_MARKER = 0xffffffff;
const MAX_COMMENT_LENGTH = 0xffff;

export interface ZipFile {
	name: string;
	isEncrypted: boolean;
	compressionMethod: number;
	crc32: number;
	size: number;
	compressedSize: number;
	headerOffset: number;
}

interface DirectoryLocation {
	fileCount: number;
	length: number;
	offset: number;
}

export async function readRange(
	reader: FileReader,
	offset: number,
	length: number,
): Promise<Uint8Array> {
	if (offset + length > reader.size) {
		throw new BackupError("damagedZip", `${length} bytes at ${offset} exceed size ${reader.size}`);
	}
	return length === 0 ? new Uint8Array() : reader.read(offset, length);
}

async function readView(reader: FileReader, offset: number, length: number): Promise<DataView> {
	const bytes = await readRange(reader, offset, length);
	return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function getUint64(view: DataView, offset: number): number {
	return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

function hasSignature(view: DataView, offset: number, record: typeof END_RECORD): boolean {
	const isInRange = offset >= 0 && offset + record.length <= view.byteLength;
	return isInRange && view.getUint32(offset, true) === record.signature;
}

async function findDirectory(reader: FileReader): Promise<DirectoryLocation> {
	if (reader.size === 0) throw new BackupError("emptyFile", "size is 0");
	const maxTailLength = ZIP64_LOCATOR.length + END_RECORD.length + MAX_COMMENT_LENGTH;
	const tailLength = Math.min(reader.size, maxTailLength);
	const tail = await readView(reader, reader.size - tailLength, tailLength);
	let end = tailLength - END_RECORD.length;
	while (end >= 0 && !hasSignature(tail, end, END_RECORD)) end--;

	if (end < 0) {
		const head = await readView(reader, 0, Math.min(reader.size, LOCAL_HEADER.length));
		const code = hasSignature(head, 0, LOCAL_HEADER) ? "truncatedZip" : "notZip";
		throw new BackupError(code, "no end of central directory record");
	}
	const locator = end - ZIP64_LOCATOR.length;
	if (hasSignature(tail, locator, ZIP64_LOCATOR)) {
		const record = await readView(reader, getUint64(tail, locator + 8), ZIP64_END_RECORD_LENGTH);
		return {
			fileCount: getUint64(record, 32),
			length: getUint64(record, 40),
			offset: getUint64(record, 48),
		};
	}
	return {
		fileCount: tail.getUint16(end + 10, true),
		length: tail.getUint32(end + 12, true),
		offset: tail.getUint32(end + 16, true),
	};
}

/** The ZIP64 extra field holds, in this order, the values whose own field is the marker. */
function applyZip64Values(file: ZipFile, view: DataView, start: number, end: number): void {
	let offset = start;
	while (offset + 4 <= end && view.getUint16(offset, true) !== ZIP64_EXTRA_FIELD_ID) {
		offset += 4 + view.getUint16(offset + 2, true);
	}
	offset += 4;
	for (const field of ["size", "compressedSize", "headerOffset"] as const) {
		if (file[field] !== ZIP64_MARKER || offset + 8 > end) continue;
		file[field] = getUint64(view, offset);
		offset += 8;
	}
}

/** Reads only the central directory, so the size of the zip does not matter. */
export async function listZipFiles(reader: FileReader, task: Task): Promise<ZipFile[]> {
	const { fileCount, length, offset } = await findDirectory(reader);
	requireWithinLimit("tooManyEntries", fileCount, MAX_ZIP_FILE_COUNT);
	requireWithinLimit("tooManyEntries", length, MAX_ZIP_DIRECTORY_BYTES);
	const view = await readView(reader, offset, length);
	const files: ZipFile[] = [];

	for (let start = 0; files.length < fileCount; ) {
		if (!hasSignature(view, start, CENTRAL_HEADER)) {
			throw new BackupError("damagedZip", `no central header at index ${files.length}`);
		}
		const nameStart = start + CENTRAL_HEADER.length;
		const nameLength = view.getUint16(start + 28, true);
		const extraEnd = nameStart + nameLength + view.getUint16(start + 30, true);
		if (extraEnd > length) {
			throw new BackupError("damagedZip", `central header ${files.length} exceeds the directory`);
		}
		const file: ZipFile = {
			name: strFromU8(new Uint8Array(view.buffer, view.byteOffset + nameStart, nameLength)),
			isEncrypted: (view.getUint16(start + 8, true) & 1) === 1,
			compressionMethod: view.getUint16(start + 10, true),
			crc32: view.getUint32(start + 16, true),
			compressedSize: view.getUint32(start + 20, true),
			size: view.getUint32(start + 24, true),
			headerOffset: view.getUint32(start + 42, true),
		};
		applyZip64Values(file, view, nameStart + nameLength, extraEnd);
		files.push(file);
		start = extraEnd + view.getUint16(start + 32, true);
		await task.yieldControl();
	}
	return files;
}

export async function findDataOffset(reader: FileReader, file: ZipFile): Promise<number> {
	const header = await readView(reader, file.headerOffset, LOCAL_HEADER.length);
	if (!hasSignature(header, 0, LOCAL_HEADER)) {
		throw new BackupError("damagedZip", `"${file.name}" has no local header`);
	}
	const variableLength = header.getUint16(26, true) + header.getUint16(28, true);
	return file.headerOffset + LOCAL_HEADER.length + variableLength;
}
