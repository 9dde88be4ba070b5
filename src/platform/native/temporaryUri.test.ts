import { isTemporaryUri } from "./temporaryUri";

const IOS_CONTAINER = "var/mobile/Containers/Data/Application/1A2B";
const IOS_CACHE = `file:///${IOS_CONTAINER}/Library/Caches/`;
const ANDROID_CACHE = "file:///data/user/0/app.wipeproof/cache/";

describe("isTemporaryUri", () => {
	it("accepts a photo in the cache directory", () => {
		expect(isTemporaryUri(`${ANDROID_CACHE}Camera/1.jpg`, ANDROID_CACHE)).toBe(true);
	});

	it("accepts the iOS document picker's copy under /private", () => {
		const uri = `file:///private/${IOS_CONTAINER}/tmp/app.wipeproof-Inbox/backup.zip`;
		expect(isTemporaryUri(uri, IOS_CACHE)).toBe(true);
	});

	it("rejects a stored scan", () => {
		expect(isTemporaryUri(`file:///${IOS_CONTAINER}/Documents/images/1.jpg`, IOS_CACHE)).toBe(
			false,
		);
	});

	it.each([
		"content://com.android.providers.downloads.documents/document/12",
		"file:///storage/emulated/0/Download/backup.zip",
	])("rejects the user's own file %s", (uri) => {
		expect(isTemporaryUri(uri, ANDROID_CACHE)).toBe(false);
	});
});
