import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { StyleSheet } from "react-native";
import { BoardIllustration } from "@/components/ui/BoardIllustration";
import { Screen } from "@/components/ui/Screen";
import { startServices } from "@/services/startServices";
import { ServicesContext, useAdapters } from "@/stores/appContext";
import { ARCHIVE_KEY, refetchArchiveQueries } from "@/stores/queryClient";
import { FONT_FILES } from "@/theme/typography";
import { FailureScreen } from "./FailureScreen";

/** Renders its children once the fonts are loaded and the archive is open. */
export function StartUpGate({ children }: PropsWithChildren): ReactElement {
	const adapters = useAdapters();
	const queryClient = useQueryClient();
	const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
	const startUp = useQuery({
		queryKey: ["services"],
		queryFn: () => startServices(adapters),
		structuralSharing: false,
		throwOnError: false,
	});
	const services = startUp.data;
	const isLoading = startUp.isPending || !(areFontsLoaded || fontError);

	useEffect(() => {
		if (!isLoading) SplashScreen.hide();
	}, [isLoading]);

	useEffect(
		() => services?.database.subscribeToCommits(() => refetchArchiveQueries(queryClient)),
		[services, queryClient],
	);

	if (isLoading) {
		return (
			<Screen style={styles.splash}>
				<BoardIllustration />
			</Screen>
		);
	}
	if (!services) return <FailureScreen kind="cannotOpen" onRetry={startUp.refetch} />;
	return (
		<ErrorBoundary
			onReset={() => queryClient.removeQueries({ queryKey: [ARCHIVE_KEY] })}
			fallbackRender={({ resetErrorBoundary }) => (
				<FailureScreen kind="unexpected" onRetry={resetErrorBoundary} />
			)}
		>
			<ServicesContext value={services}>{children}</ServicesContext>
		</ErrorBoundary>
	);
}

const styles = StyleSheet.create({ splash: { alignItems: "center", justifyContent: "center" } });
