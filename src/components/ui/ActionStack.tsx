import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

/** Sets buttons closer to each other than to the rest of the sheet. */
export function ActionStack({ children }: PropsWithChildren): ReactElement {
	return <View style={styles.stack}>{children}</View>;
}

const styles = StyleSheet.create({ stack: { gap: 10 } });
