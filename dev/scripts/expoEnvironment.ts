/** The project uses none of Expo's hosted services, so its command line contacts none. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
