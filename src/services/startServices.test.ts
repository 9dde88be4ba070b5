import { createTestAdapters } from "@/test/testAdapters";
import { startServices } from "./startServices";

it.each(["exports", "backups", "restore"])(
	"opens the archive when files left in the cache's %s directory fill the disk",
	async (directory) => {
		const adapters = createTestAdapters();
		const { cacheFiles, openSqlConnection } = adapters;
		await cacheFiles.writeBytes(`${directory}/interrupted.zip`, new Uint8Array(1));
		adapters.openSqlConnection = () =>
			cacheFiles.files.size > 0 ? Promise.reject(new Error("No space left")) : openSqlConnection();

		await expect(startServices(adapters)).resolves.toBeDefined();
	},
);

it("opens the archive when the cache cannot be cleaned up", async () => {
	const adapters = createTestAdapters();
	adapters.cacheFiles.deletePath = () => Promise.reject(new Error("File is locked"));

	await expect(startServices(adapters)).resolves.toBeDefined();
});
