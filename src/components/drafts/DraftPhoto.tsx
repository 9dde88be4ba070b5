import { Image, type ImageProps } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

interface DraftPhotoProps extends Pick<ImageProps, "contentFit" | "style"> {
	uri: string;
}

/** A decorative picture that fills its parent unless `style` is given. */
export function DraftPhoto({
	uri,
	contentFit = "contain",
	style = StyleSheet.absoluteFill,
}: DraftPhotoProps): ReactElement {
	return (
		<Image
			source={{ uri }}
			contentFit={contentFit}
			// The default disk cache would keep a copy of a discarded photo.
			cachePolicy="memory"
			accessibilityLabel=""
			draggable={false}
			style={style}
		/>
	);
}
