import { StorageFullError } from "@/domain/errors";
import type { KeyValueStorage } from "@/platform/system";

/** MMKV throws when the disk is full. The returned storage calls `onError` instead. */
export function catchWriteErrors(
	storage: KeyValueStorage,
	onError?: (error: StorageFullError) => void,
): KeyValueStorage {
	return {
		...storage,
		setItem(key, value) {
			try {
				storage.setItem(key, value);
			} catch (cause) {
				onError?.(new StorageFullError(`Cannot store key "${key}"`, { cause }));
			}
		},
	};
}
