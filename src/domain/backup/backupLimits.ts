// Backup and restore apply the same limits, so the app never writes a file that it would refuse.

export const MAX_BACKUP_ENTRY_COUNT = 100_000;

/** Below the longest string that Hermes can hold, which is 2^28 UTF-16 code units. */
export const MAX_MANIFEST_BYTES = 250_000_000;

/** A stored image has at most 2,400 × 2,400 pixels, which take 17 MB uncompressed. */
export const MAX_IMAGE_BYTES = 20_000_000;

/** Two images an entry, and the `__MACOSX` twin that Finder adds for each. */
export const MAX_ZIP_FILE_COUNT = 4 * MAX_BACKUP_ENTRY_COUNT + 100;

export const MAX_ZIP_DIRECTORY_BYTES = 250 * MAX_ZIP_FILE_COUNT;
