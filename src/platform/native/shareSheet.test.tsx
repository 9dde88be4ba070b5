import { Platform } from "react-native";
import Share from "react-native-share";
import { shareSheet } from "./shareSheet";

jest.mock("react-native-share", () => ({ open: jest.fn() }));

const openShare = jest.mocked(Share.open);
const pdfFile = { uri: "file:///cache/a.pdf", fileName: "a.pdf", mimeType: "application/pdf" };

beforeEach(() => openShare.mockResolvedValue({ success: false, message: "CANCELED" }));
afterEach(() => jest.restoreAllMocks());

test("an unsuccessful result on iOS means that the user cancelled", async () => {
	jest.replaceProperty(Platform, "OS", "ios");
	expect(await shareSheet.shareFiles([pdfFile])).toBe("cancelled");
});

test("an unsuccessful result on Android leaves the outcome unknown", async () => {
	jest.replaceProperty(Platform, "OS", "android");
	expect(await shareSheet.shareFiles([pdfFile])).toBe("unknown");
});

test("a single file is passed as url, so that Android lists single-file targets", async () => {
	await shareSheet.shareFiles([pdfFile]);
	expect(openShare).toHaveBeenLastCalledWith({
		url: pdfFile.uri,
		type: "application/pdf",
		failOnCancel: false,
	});
});

test("several files are passed as urls", async () => {
	await shareSheet.shareFiles([pdfFile, { ...pdfFile, uri: "file:///cache/b.pdf" }]);
	expect(openShare.mock.lastCall?.[0].urls).toEqual([pdfFile.uri, "file:///cache/b.pdf"]);
});
