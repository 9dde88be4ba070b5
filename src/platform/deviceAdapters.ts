import type { Camera } from "./camera";
import type { FileStorage } from "./fileStorage";
import type { Graphics } from "./graphics";
import type { PdfFonts } from "./pdfFonts";
import type { PhotoDecoder, PhotoPicker } from "./photos";
import type { SqlConnection } from "./sqlConnection";
import type {
	Clipboard,
	DocumentPicker,
	Haptics,
	KeyValueStorage,
	Network,
	ShareSheet,
	SystemSettings,
	TemporaryFiles,
	Toast,
} from "./system";
import type { TextRecognizer } from "./textRecognizer";

/** Everything the app needs from the device. Each entry point passes its own. */
export interface DeviceAdapters {
	appVersion: string;
	/** The AI server's base URL. */
	apiUrl: string;
	/** True only in development. Otherwise nothing is sent unless `apiUrl` is HTTPS. */
	isHttpAllowed: boolean;
	openSqlConnection(): Promise<SqlConnection>;
	documentFiles: FileStorage;
	cacheFiles: FileStorage;
	temporaryFiles: TemporaryFiles;
	keyValueStorage: KeyValueStorage;
	graphics: Graphics;
	pdfFonts: PdfFonts;
	camera: Camera;
	photoPicker: PhotoPicker;
	photoDecoder: PhotoDecoder;
	textRecognizer: TextRecognizer;
	documentPicker: DocumentPicker;
	shareSheet: ShareSheet;
	clipboard: Clipboard;
	network: Network;
	toast: Toast;
	haptics: Haptics;
	systemSettings: SystemSettings;
}
