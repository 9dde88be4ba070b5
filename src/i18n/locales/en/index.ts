import { ai } from "./ai";
import { archive } from "./archive";
import { backup } from "./backup";
import { capture } from "./capture";
import { common, startUp, validation } from "./common";
import { entry } from "./entry";
import { exporting } from "./exporting";
import { labels, organise } from "./organise";
import { settings } from "./settings";

export const en = {
	ai,
	archive,
	backup,
	capture,
	common,
	entry,
	exporting,
	labels,
	organise,
	settings,
	startUp,
	validation,
};
