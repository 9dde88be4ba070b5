import { spawnSync } from "node:child_process";
import path from "node:path";
import { parseArgs } from "node:util";

const USAGE =
	"Usage: npm run screenshots -- --output DIRECTORY [--viewport WIDTHxHEIGHT] [--theme light|dark] [--grep TITLE] [FILE...]";

const { values, positionals: fileFilters } = parseArgs({
	allowPositionals: true,
	options: {
		output: { type: "string" },
		viewport: { type: "string", default: "390x844" },
		theme: { type: "string", default: "*" },
		grep: { type: "string", default: "." },
	},
});

if (!values.output || !/^\d+x\d+$/.test(values.viewport)) {
	console.error(USAGE);
	process.exit(2);
}

const { status } = spawnSync(
	process.execPath,
	[
		require.resolve("@playwright/test/cli"),
		"test",
		...fileFilters,
		`--project=screenshots-${values.theme}`,
		`--grep=${values.grep}`,
	],
	{
		stdio: "inherit",
		env: {
			...process.env,
			SCREENSHOT_DIRECTORY: path.resolve(values.output),
			SCREENSHOT_VIEWPORT: values.viewport,
		},
	},
);
process.exit(status ?? 1);
