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

interface ConfirmationRequest extends Confirmation {
	scheme: ColorScheme;
	resolve: (isConfirmed: boolean) => void;
}

interface Overlays {
	setRequest(request: ConfirmationRequest): void;
	setModalCount(getCount: (count: number) => number): void;
}

const OverlayContext = createContext<Overlays | null>(null);

/** A sheet stops being modal while a dialog covers it: two modal views would hide each other. */
export const IsDialogOpenContext = createContext(false);

/** Draws sheets and dialogs above the screens, and hides the screens from TalkBack meanwhile. */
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
			<View
				importantForAccessibility={request || modalCount > 0 ? "no-hide-descendants" : "auto"}
				collapsable={false}
				style={styles.screens}
			>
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
