import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import {
	AndroidConfig,
	CodeGenerator,
	type ConfigPlugin,
	withAndroidManifest,
	withAppDelegate,
	withDangerousMod,
	withPlugins,
} from "expo/config-plugins";

/** Each domain must be listed: a rule for "root" does not cover the others. */
const EXCLUSIONS = ["root", "file", "database", "sharedpref", "external"]
	.map((domain) => `    <exclude domain="${domain}" path="." />`)
	.join("\n");

const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

/** Documents holds the images, the database and the settings. */
const EXCLUDE_DOCUMENTS_SWIFT = `    var documentsUrl = URL.documentsDirectory
    var backupExclusion = URLResourceValues()
    backupExclusion.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(backupExclusion)`;

const withRulesFile: ConfigPlugin = (config) =>
	withDangerousMod(config, [
		"android",
		(modConfig) => {
			const directory = path.join(modConfig.modRequest.platformProjectRoot, "app/src/main/res/xml");
			mkdirSync(directory, { recursive: true });
			writeFileSync(path.join(directory, "data_extraction_rules.xml"), DATA_EXTRACTION_RULES);
			return modConfig;
		},
	]);

/** From Android 12, device transfer ignores `allowBackup` and follows these rules. */
const withRulesAttribute: ConfigPlugin = (config) =>
	withAndroidManifest(config, (modConfig) => {
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
		application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
		return modConfig;
	});

/** Runs at every launch, because some file operations reset the attribute. */
const withICloudExclusion: ConfigPlugin = (config) =>
	withAppDelegate(config, (modConfig) => {
		modConfig.modResults.contents = CodeGenerator.mergeContents({
			src: modConfig.modResults.contents,
			newSrc: EXCLUDE_DOCUMENTS_SWIFT,
			tag: "exclude-documents-from-backup",
			anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
			offset: 0,
			comment: "//",
		}).contents;
		return modConfig;
	});

/** Keeps the archive out of iCloud backup, Google's cloud backup and Android's device transfer. */
const withoutSystemBackup: ConfigPlugin = (config) =>
	withPlugins(config, [withRulesFile, withRulesAttribute, withICloudExclusion]);

export default withoutSystemBackup;
