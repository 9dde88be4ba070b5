import BottomSheet, {
	BottomSheetBackdrop,
	type BottomSheetBackdropProps,
	BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { Portal } from "@rn-primitives/portal";
import X from "lucide-react-native/icons/x";
import {
	type PropsWithChildren,
	type ReactElement,
	use,
	useEffect,
	useId,
	useRef,
	useState,
} from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { STANDARD_TIMING } from "@/theme/motion";
import { createThemedStyles, useThemedStyles } from "@/theme/themeContext";
import { RADII, SIZES, SPACING } from "@/theme/tokens";
import { getCoveredViewProps } from "./getCoveredViewProps";
import { IconButton } from "./IconButton";
import { IsDialogOpenContext, useModalRegistration } from "./OverlayProvider";
import { Text } from "./Text";
import { useDiscardConfirmation } from "./useDiscardConfirmation";
import { useHardwareBack } from "./useHardwareBack";

interface SheetProps extends PropsWithChildren {
	title: string;
	subtitle?: string;
	/** False while work is running that only the sheet's own Cancel button may stop. */
	isDismissible?: boolean;
	/** While true, a swipe does not close the sheet, and each other dismissal asks first. */
	hasUnsavedChanges?: boolean;
	/** False when the content handles drags itself, as a colour panel does. */
	isContentDraggable?: boolean;
	/** Called once the user has dismissed the sheet. The parent then stops rendering it. */
	onClose: () => void;
}

/**
 * Open for as long as it is rendered. Its children render through a portal, one commit late, so
 * the state of a text input belongs in a child component and not in the sheet's parent.
 */
export function Sheet(props: SheetProps): ReactElement {
	const portalName = useId();
	useModalRegistration();
	return (
		<Portal name={portalName}>
			<SheetPanel key={portalName} {...props} />
		</Portal>
	);
}

function SheetPanel({
	title,
	subtitle,
	isDismissible = true,
	hasUnsavedChanges = false,
	isContentDraggable = true,
	onClose,
	children,
}: SheetProps): ReactElement {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	const insets = useSafeAreaInsets();
	const { width } = useWindowDimensions();
	const isDialogOpen = use(IsDialogOpenContext);
	const confirmDiscard = useDiscardConfirmation(t("common.discardMessage"));
	const sheetRef = useRef<BottomSheet>(null);
	// Until then the backdrop ignores presses: the second tap of a double tap would land on it.
	const [hasOpened, setHasOpened] = useState(false);
	const canCloseAtOnce = isDismissible && !hasUnsavedChanges;

	async function dismissSheet(): Promise<void> {
		if (!isDismissible || (hasUnsavedChanges && !(await confirmDiscard()))) return;
		Keyboard.dismiss();
		sheetRef.current?.forceClose();
	}

	function renderBackdrop(backdropProps: BottomSheetBackdropProps): ReactElement {
		return (
			<View aria-hidden style={StyleSheet.absoluteFill}>
				<BottomSheetBackdrop
					{...backdropProps}
					appearsOnIndex={0}
					disappearsOnIndex={-1}
					opacity={1}
					accessible={false}
					accessibilityRole="none"
					// 0 snaps to the open position. With "none", the library never calls `onPress`.
					pressBehavior={hasOpened && canCloseAtOnce ? "close" : 0}
					onPress={hasOpened && !canCloseAtOnce ? dismissSheet : undefined}
					style={[backdropProps.style, styles.backdrop]}
				/>
			</View>
		);
	}

	useHardwareBack(true, dismissSheet);
	useEffect(() => Keyboard.dismiss, []);

	return (
		<View
			role="dialog"
			aria-modal={!isDialogOpen}
			{...getCoveredViewProps(isDialogOpen)}
			aria-label={title}
			onAccessibilityEscape={dismissSheet}
			style={StyleSheet.absoluteFill}
		>
			<BottomSheet
				ref={sheetRef}
				accessible={false}
				accessibilityRole="none"
				accessibilityLabel={null}
				animationConfigs={STANDARD_TIMING}
				topInset={insets.top + SPACING.gutter}
				enablePanDownToClose={canCloseAtOnce}
				enableContentPanningGesture={isContentDraggable}
				keyboardBlurBehavior="restore"
				backdropComponent={renderBackdrop}
				backgroundComponent={SheetBackground}
				handleComponent={SheetHandle}
				style={{ marginHorizontal: Math.max(0, (width - SIZES.contentMaxWidth) / 2) }}
				onChange={() => setHasOpened(true)}
				onClose={onClose}
			>
				<BottomSheetScrollView
					keyboardShouldPersistTaps="handled"
					contentContainerStyle={[
						styles.content,
						{ paddingBottom: insets.bottom + SPACING.gutter },
					]}
				>
					<View style={styles.header}>
						<View style={styles.titles}>
							<Text role="heading" variant="heading" numberOfLines={3}>
								{title}
							</Text>
							{subtitle !== undefined && <Text color="textSecondary">{subtitle}</Text>}
						</View>
						{isDismissible && (
							<IconButton
								icon={X}
								label={t("common.close")}
								variant="plain"
								onPress={dismissSheet}
								style={styles.closeButton}
							/>
						)}
					</View>
					{children}
				</BottomSheetScrollView>
			</BottomSheet>
		</View>
	);
}

// The library's own background and handle announce themselves as sliders.

function SheetBackground(): ReactElement {
	const styles = useThemedStyles(themedStyles);
	return <View style={[StyleSheet.absoluteFill, styles.background]} />;
}

function SheetHandle(): ReactElement {
	const styles = useThemedStyles(themedStyles);
	return <View style={styles.handle} />;
}

const themedStyles = createThemedStyles(({ colors }) => ({
	backdrop: { backgroundColor: colors.scrim },
	background: {
		borderTopLeftRadius: RADII.sheet,
		borderTopRightRadius: RADII.sheet,
		backgroundColor: colors.background,
	},
	handle: {
		alignSelf: "center",
		width: 38,
		height: 5,
		marginVertical: 9,
		borderRadius: RADII.round,
		backgroundColor: colors.border,
	},
	content: { gap: SPACING.gutter, paddingTop: 8, paddingHorizontal: SPACING.gutter },
	header: { flexDirection: "row", paddingLeft: SPACING.titleGutter - SPACING.gutter },
	titles: { flex: 1, gap: 2 },
	closeButton: { marginVertical: -7, marginRight: -6 },
}));
