import type { Database } from "@/database/database";
import type { DeviceAdapters } from "@/platform/deviceAdapters";
import type { ImageStore } from "./files/imageStore";

/** The dependencies that every service is created with. */
export interface ServiceContext {
	adapters: DeviceAdapters;
	database: Database;
	imageStore: ImageStore;
}
