import {
	type ComponentProps,
	createContext,
	type ReactElement,
	use,
	useEffect,
	useState,
} from "react";
import { Sheet } from "./ui/Sheet";

type FormSheetProps = Omit<ComponentProps<typeof Sheet>, "hasUnsavedChanges">;

const SetHasChangesContext = createContext<((hasChanges: boolean) => void) | null>(null);

/** A sheet that asks before it is dismissed while its form reports `useUnsavedChanges(true)`. */
export function FormSheet({ children, ...props }: FormSheetProps): ReactElement {
	const [hasChanges, setHasChanges] = useState(false);
	return (
		<Sheet {...props} hasUnsavedChanges={hasChanges}>
			<SetHasChangesContext value={setHasChanges}>{children}</SetHasChangesContext>
		</Sheet>
	);
}

export function useUnsavedChanges(hasChanges: boolean): void {
	const setHasChanges = use(SetHasChangesContext);
	useEffect(() => setHasChanges?.(hasChanges), [setHasChanges, hasChanges]);
}
