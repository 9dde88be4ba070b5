import { cpSync } from "node:fs";
import path from "node:path";

/** Files that the preview fetches at run time, because Metro cannot bundle them. */
const VENDOR_FILES = [
	"canvaskit-wasm/bin/full/canvaskit.wasm",
	"@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.js",
	"@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.wasm",
	"tesseract.js/dist/worker.min.js",
	"tesseract.js-core/tesseract-core-simd-lstm.wasm.js",
	"@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz",
	"@expo-google-fonts/kalam/400Regular/Kalam_400Regular.ttf",
	"@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf",
	"dejavu-fonts-ttf/ttf/DejaVuSans.ttf",
];

for (const file of VENDOR_FILES) {
	cpSync(
		path.join(__dirname, "../../node_modules", file),
		path.join(__dirname, "../public/vendor", path.basename(file)),
	);
}
