export interface KeyValueStorage {
	getItem(key: string): string | null;
	setItem(key: string, value: string): void;
	removeItem(key: string): void;
}

export interface DocumentPicker {
	/** Resolves to a URI for `FileStorage.importFile`, or null when the user cancels. */
	pickDocument(): Promise<string | null>;
}

export interface TemporaryFiles {
	/** Deletes the copy that the camera or a picker left in the app's container. Other URIs are left alone. */
	deleteFile(uri: string): Promise<void>;
}

export interface SharedFile {
	/** Must be in the cache directory: Android shares nothing else. */
	uri: string;
	fileName: string;
	mimeType: string;
}

/**
 * "shared" does not prove that the target saved the files. "unknown" is the usual outcome on
 * Android, which reports most completed shares exactly as it reports a cancelled one.
 */
export type ShareOutcome = "shared" | "cancelled" | "unknown";

export interface ShareSheet {
	shareFiles(files: readonly SharedFile[]): Promise<ShareOutcome>;
}

export interface Clipboard {
	copyText(text: string): Promise<void>;
}

export interface Network {
	isOffline(): Promise<boolean>;
}

export interface Toast {
	showMessage(message: string): void;
}

export type HapticEffect = "light" | "medium" | "selection" | "success";

export interface Haptics {
	playEffect(effect: HapticEffect): void;
}

export type Appearance = "system" | "light" | "dark";

export interface SystemSettings {
	openAppSettings(): Promise<void>;
	/** Makes the keyboard, the share sheet and the pickers follow the app's appearance. */
	setAppearance(appearance: Appearance): void;
}
