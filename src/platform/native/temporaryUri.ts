/** On iOS, /var is a symbolic link to /private/var, and libraries report either. */
function normalizeUri(uri: string): string {
	return uri.replace("file:///private/", "file:///");
}

/** True for a file in the cache directory or in iOS's tmp, where the document picker copies to. */
export function isTemporaryUri(uri: string, cacheDirectoryUri: string): boolean {
	const tmpDirectoryUri = cacheDirectoryUri.replace(/Library\/Caches\/$/, "tmp/");
	return [cacheDirectoryUri, tmpDirectoryUri].some((directoryUri) =>
		normalizeUri(uri).startsWith(normalizeUri(directoryUri)),
	);
}
