export interface BulkSheetProps {
	entryIds: readonly string[];
	/** Called after the change is committed, with the confirmation to show. */
	onFinish: (message: string) => void;
	onClose: () => void;
}
