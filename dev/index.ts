import "expo";
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";

const MAX_PHONE_WIDTH = 500;

/** An iframe, unlike a narrow container, also narrows the window size that the app reads. */
function showPhoneFrame(): void {
	const frame = document.createElement("iframe");
	frame.className = "phone-frame";
	frame.title = "Wipeproof";
	frame.src = location.href;
	document.getElementById("root")?.replaceChildren(frame);
}

/** The Skia package reads CanvasKit when it is imported, so the app is imported afterwards. */
async function loadPreview(): Promise<void> {
	await LoadSkiaWeb({ locateFile: (fileName) => `/vendor/${fileName}` });
	const { startPreview } = await import("./startPreview");
	await startPreview();
}

const isDesktopWindow = innerWidth > MAX_PHONE_WIDTH && navigator.maxTouchPoints === 0;
if (isDesktopWindow) showPhoneFrame();
else loadPreview();
