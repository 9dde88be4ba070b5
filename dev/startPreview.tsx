import { registerRootComponent } from "expo";
import { App } from "@/App";
import { createPreviewAdapters } from "./previewAdapters";
import { previewOptionsSchema } from "./previewOptions";
import { seedArchive } from "./samples/seedArchive";

export async function startPreview(): Promise<void> {
	const options = previewOptionsSchema.parse(
		Object.fromEntries(new URLSearchParams(location.search)),
	);
	await seedArchive(options);
	const adapters = await createPreviewAdapters(options);
	window.configureAdapters?.(adapters);
	window.adapters = adapters;
	registerRootComponent(() => <App adapters={adapters} />);
}
