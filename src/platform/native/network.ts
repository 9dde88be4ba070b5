import { getNetworkStateAsync } from "expo-network";
import type { Network } from "../system";

/** Reads the system's state and sends no request. An unknown state counts as online. */
export const network: Network = {
	isOffline: async () => (await getNetworkStateAsync()).isConnected === false,
};
