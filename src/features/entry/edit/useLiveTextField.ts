import { useState } from "react";

export interface LiveTextField {
	value: string;
	/** Undefined unless the user has typed something other than the stored text. */
	changedText: string | undefined;
	onChangeText(text: string): void;
	onFocusChange(isFocused: boolean): void;
}

/** A field that follows `storedText`, except while it has focus and once the user has typed in it. */
export function useLiveTextField(storedText: string): LiveTextField {
	const [typedText, setTypedText] = useState<string>();
	const [textAtFocus, setTextAtFocus] = useState<string>();
	return {
		value: typedText ?? textAtFocus ?? storedText,
		changedText: typedText === storedText ? undefined : typedText,
		onChangeText: setTypedText,
		onFocusChange: (isFocused) => setTextAtFocus(isFocused ? storedText : undefined),
	};
}
