import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { EXPO_ENVIRONMENT } from "./expoEnvironment";

const PLATFORMS = ["ios", "android"];
const ENTRY_MODULE = "/index.ts";
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|e2e|bench|src\/test)\//;

function exportBundles(outputDirectory: string): void {
	const platformOptions = PLATFORMS.flatMap((platform) => ["--platform", platform]);
	const options = [...platformOptions, "--source-maps", "--output-dir", outputDirectory];
	// The Hermes compiler's Linux build is x64 only.
	if (process.platform === "linux" && process.arch !== "x64") options.push("--no-bytecode");
	execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "export", ...options], {
		env: { ...process.env, ...EXPO_ENVIRONMENT },
		stdio: "inherit",
	});
}

/** Paths from the repository's root, as the bundle's source map lists them. */
function listBundledModules(outputDirectory: string, platform: string): string[] {
	const directory = path.join(outputDirectory, "_expo/static/js", platform);
	return readdirSync(directory)
		.filter((fileName) => fileName.endsWith(".map"))
		.flatMap(
			(fileName) => JSON.parse(readFileSync(path.join(directory, fileName), "utf8")).sources,
		);
}

function checkBundle(outputDirectory: string, platform: string): void {
	const modules = listBundledModules(outputDirectory, platform);
	// If the path format changed, the pattern below would match nothing.
	if (!modules.includes(ENTRY_MODULE)) {
		throw new Error(`The ${platform} source map does not list "${ENTRY_MODULE}"`);
	}
	const developmentModules = modules.filter((module) => DEVELOPMENT_MODULE_PATTERN.test(module));
	if (developmentModules.length > 0) {
		throw new Error(`The ${platform} bundle contains ${developmentModules.join(", ")}`);
	}
	console.log(`${platform}: ${modules.length} modules, none of them development code`);
}

const outputDirectory = path.resolve("dist");
exportBundles(outputDirectory);
for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
