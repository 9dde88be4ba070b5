import { PortalHost } from "@rn-primitives/portal";
import {
	createContext,
	type PropsWithChildren,
	type ReactElement,
	use,
	useEffect,
	useState,
} from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { ColorSchemeContext } from "@/theme/themeContext";
import type { ColorScheme } from "@/theme/tokens";
import { type Confirmation, ConfirmationDialog } from "./ConfirmationDialog";
import { getCoveredViewProps } from "./getCoveredViewProps";

interface ConfirmationRequest extends Confirmation {
	scheme: ColorScheme;
	resolve: (isConfirmed: boolean) => void;
}

interface Overlays {
	setRequest(request: ConfirmationRequest): void;
	setModalCount(getCount: (count: number) => number): void;
}

const OverlayContext = createContext<Overlays | null>(null);

/** True while a dialog covers the sheets. */
export const IsDialogOpenContext = createContext(false);

/** Draws sheets and dialogs above the screens, and hides the screens from screen readers meanwhile. */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
	const [request, setRequest] = useState<ConfirmationRequest | null>(null);
	const [modalCount, setModalCount] = useState(0);
	const [overlays] = useState<Overlays>({ setRequest, setModalCount });

	function handleAnswer(isConfirmed: boolean): void {
		setRequest(null);
		request?.resolve(isConfirmed);
	}

	return (
		<OverlayContext value={overlays}>
			<View {...getCoveredViewProps(request !== null || modalCount > 0)} style={styles.screens}>
				{children}
			</View>
			{request && <ConfirmationDialog {...request} onAnswer={handleAnswer} />}
			<IsDialogOpenContext value={request !== null}>
				<PortalHost />
			</IsDialogOpenContext>
		</OverlayContext>
	);
}

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirmation(): (confirmation: Confirmation) => Promise<boolean> {
	const overlays = use(OverlayContext);
	const scheme = use(ColorSchemeContext);
	return (confirmation) =>
		new Promise((resolve) => {
			Keyboard.dismiss();
			overlays?.setRequest({ ...confirmation, scheme, resolve });
		});
}

export function useModalRegistration(): void {
	const overlays = use(OverlayContext);
	useEffect(() => {
		overlays?.setModalCount((count) => count + 1);
		return () => overlays?.setModalCount((count) => count - 1);
	}, [overlays]);
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
