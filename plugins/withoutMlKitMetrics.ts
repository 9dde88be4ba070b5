import {
	AndroidConfig,
	CodeGenerator,
	type ConfigPlugin,
	withAndroidManifest,
	withPlugins,
	withPodfile,
} from "expo/config-plugins";

const TRANSPORT_PACKAGE = "com.google.android.datatransport.runtime";

const TRANSPORT_SERVICES = [
	`${TRANSPORT_PACKAGE}.backends.TransportBackendDiscovery`,
	`${TRANSPORT_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService`,
];

const TRANSPORT_RECEIVERS = [
	`${TRANSPORT_PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
];

interface ManifestComponent {
	$: { "android:name": string };
}

/** Marks `names` for removal from the merged manifest, once however often prebuild runs. */
function addRemovals(
	components: ManifestComponent[] | undefined,
	names: string[],
): ManifestComponent[] {
	return [
		...(components ?? []).filter((component) => !names.includes(component.$["android:name"])),
		...names.map((name) => ({ $: { "android:name": name, "tools:node": "remove" } })),
	];
}

/** ML Kit has no opt-out. Without these components it drops its usage events. */
const withoutAndroidTransport: ConfigPlugin = (config) =>
	withAndroidManifest(config, (modConfig) => {
		const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
		application.service = addRemovals(application.service, TRANSPORT_SERVICES);
		application.receiver = addRemovals(application.receiver, TRANSPORT_RECEIVERS);
		return modConfig;
	});

/** expo-mlkit-ocr then uses Apple Vision. Its own plugin corrupts the Podfile on a second run. */
const withoutMlKitPods: ConfigPlugin = (config) =>
	withPodfile(config, (modConfig) => {
		modConfig.modResults.contents = CodeGenerator.mergeContents({
			src: modConfig.modResults.contents,
			newSrc: "ENV['EXPO_MLKIT_OCR_DISABLE_MLKIT'] = '1'",
			tag: "disable-mlkit",
			anchor: /^/,
			offset: 0,
			comment: "#",
		}).contents;
		return modConfig;
	});

/** Links no ML Kit on iOS, and removes the transport for its usage metrics on Android. */
const withoutMlKitMetrics: ConfigPlugin = (config) =>
	withPlugins(config, [withoutAndroidTransport, withoutMlKitPods]);

export default withoutMlKitMetrics;
