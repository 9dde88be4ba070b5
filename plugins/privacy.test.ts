import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { AndroidConfig, XML } from "expo/config-plugins";
import { EXPO_ENVIRONMENT } from "../dev/scripts/expoEnvironment";

const ROOT = path.join(__dirname, "..");
const TRANSPORT = "com.google.android.datatransport.runtime";

let projectDirectory: string;
let manifest: AndroidConfig.Manifest.AndroidManifest["manifest"];

function readGeneratedFile(file) {
	return readFileSync(path.join(projectDirectory, file), "utf8");
}

function listNames(elements, mergeRule) {
	return elements
		.filter((element) => element.$["tools:node"] === mergeRule)
		.map((element) => element.$["android:name"]);
}

function runPrebuild(...options) {
	const template = path.join(ROOT, "node_modules/expo/template.tgz");
	execFileSync(
		process.execPath,
		[
			require.resolve("expo/bin/cli"),
			"prebuild",
			"--no-install",
			"--template",
			template,
			...options,
		],
		{
			cwd: projectDirectory,
			env: { ...process.env, ...EXPO_ENVIRONMENT, CI: "1" },
			stdio: "pipe",
		},
	);
}

beforeAll(async () => {
	projectDirectory = mkdtempSync(path.join(tmpdir(), "wipeproof-prebuild-"));
	for (const name of ["app.json", "package.json", "assets", "plugins"]) {
		cpSync(path.join(ROOT, name), path.join(projectDirectory, name), { recursive: true });
	}
	symlinkSync(
		path.join(ROOT, "node_modules"),
		path.join(projectDirectory, "node_modules"),
		"junction",
	);
	runPrebuild();
	// The second run applies the plugins to their own output.
	runPrebuild("--no-clean");
	({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
		path.join(projectDirectory, "android/app/src/main/AndroidManifest.xml"),
	));
}, 240_000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe("the generated Android project", () => {
	it("turns cloud backup off", () => {
		expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
	});

	it("refers to its data extraction rules", () => {
		expect(manifest.application[0].$["android:dataExtractionRules"]).toBe(
			"@xml/data_extraction_rules",
		);
	});

	it.each(["cloud-backup", "device-transfer"])("excludes the app's files from %s", async (mode) => {
		const rules = await XML.parseXMLAsync(
			readGeneratedFile("android/app/src/main/res/xml/data_extraction_rules.xml"),
		);
		expect(rules["data-extraction-rules"][mode][0].exclude).toContainEqual({
			$: { domain: "file", path: "." },
		});
	});

	it("requests only the camera, the network and vibration", () => {
		expect(listNames(manifest["uses-permission"], undefined).sort()).toEqual([
			"android.permission.CAMERA",
			"android.permission.INTERNET",
			"android.permission.VIBRATE",
		]);
	});

	it.each([
		"RECORD_AUDIO",
		"READ_EXTERNAL_STORAGE",
		"WRITE_EXTERNAL_STORAGE",
		"SYSTEM_ALERT_WINDOW",
	])("blocks libraries from adding %s", (permission) => {
		expect(listNames(manifest["uses-permission"], "remove")).toContain(
			`android.permission.${permission}`,
		);
	});

	it("removes each component of ML Kit's metrics transport once", () => {
		const { service, receiver } = manifest.application[0];
		expect(listNames([...service, ...receiver], "remove")).toEqual([
			`${TRANSPORT}.backends.TransportBackendDiscovery`,
			`${TRANSPORT}.scheduling.jobscheduling.JobInfoSchedulerService`,
			`${TRANSPORT}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
		]);
	});

	it("disables the camera's barcode scanner", () => {
		expect(readGeneratedFile("android/gradle.properties")).toContain(
			"expo.camera.barcode-scanner-enabled=false",
		);
	});

	it("builds expo-camera from source, because its prebuilt library includes the scanner", () => {
		const { expo } = JSON.parse(readGeneratedFile("package.json"));
		expect(expo.autolinking.android.buildFromSource).toContain("expo-camera");
	});
});

describe("the generated iOS project", () => {
	it("excludes Documents from iCloud backup once", () => {
		const appDelegate = readGeneratedFile("ios/Wipeproof/AppDelegate.swift");
		expect(appDelegate.match(/isExcludedFromBackup = true/g)).toHaveLength(1);
	});

	it("disables ML Kit before any pod is declared", () => {
		const [firstStatement] = readGeneratedFile("ios/Podfile").match(/^[^#\n].*/m);
		expect(firstStatement).toBe("ENV['EXPO_MLKIT_OCR_DISABLE_MLKIT'] = '1'");
	});

	it("disables the camera's barcode scanner", () => {
		const properties = JSON.parse(readGeneratedFile("ios/Podfile.properties.json"));
		expect(properties["expo.camera.barcode-scanner-enabled"]).toBe("false");
	});

	it("cannot ask for the microphone", () => {
		expect(readGeneratedFile("ios/Wipeproof/Info.plist")).not.toContain(
			"NSMicrophoneUsageDescription",
		);
	});

	it("says why it asks for the camera", () => {
		expect(readGeneratedFile("ios/Wipeproof/Info.plist")).toContain(
			"camera to scan your whiteboard",
		);
	});
});
