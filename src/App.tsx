import { type QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import type { i18n as I18n } from "i18next";
import { type ReactElement, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { StartUpGate } from "@/features/startUp/StartUpGate";
import { createI18n } from "@/i18n/createI18n";
import { getErrorMessage } from "@/i18n/getErrorMessage";
import { AppNavigation } from "@/navigation/AppNavigation";
import type { DeviceAdapters } from "@/platform/deviceAdapters";
import {
	type AppEnvironment,
	AppEnvironmentContext,
	createAppEnvironment,
} from "@/stores/appContext";
import { createQueryClient } from "@/stores/queryClient";
import { ThemeProvider } from "@/theme/ThemeProvider";
import { useTheme } from "@/theme/themeContext";

interface AppDependencies {
	environment: AppEnvironment;
	i18n: I18n;
	queryClient: QueryClient;
}

function createAppDependencies(adapters: DeviceAdapters): AppDependencies {
	const i18n = createI18n();
	const reportError = (error: Error): void =>
		adapters.toast.showMessage(getErrorMessage(i18n.t, error));
	return {
		environment: createAppEnvironment(adapters, reportError),
		i18n,
		queryClient: createQueryClient(reportError),
	};
}

function ThemedStatusBar(): ReactElement {
	return <StatusBar style={useTheme().scheme === "dark" ? "light" : "dark"} />;
}

export function App({ adapters }: { adapters: DeviceAdapters }): ReactElement {
	const [{ environment, i18n, queryClient }] = useState(() => createAppDependencies(adapters));
	return (
		<GestureHandlerRootView>
			<SafeAreaProvider>
				<KeyboardProvider>
					<AppEnvironmentContext value={environment}>
						<I18nextProvider i18n={i18n}>
							<QueryClientProvider client={queryClient}>
								<ThemeProvider>
									<ThemedStatusBar />
									<StartUpGate>
										<AppNavigation />
									</StartUpGate>
								</ThemeProvider>
							</QueryClientProvider>
						</I18nextProvider>
					</AppEnvironmentContext>
				</KeyboardProvider>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	);
}
