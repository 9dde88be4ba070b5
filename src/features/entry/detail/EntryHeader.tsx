import { useNavigation } from "@react-navigation/native";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Pencil from "lucide-react-native/icons/pencil";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import ScanText from "lucide-react-native/icons/scan-text";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ExportSheet } from "@/components/export/ExportSheet";
import { IconButton } from "@/components/ui/IconButton";
import { NavigationHeader } from "@/components/ui/NavigationHeader";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Sheet } from "@/components/ui/Sheet";
import type { Entry } from "@/domain/models";
import type { EntryActions } from "./useEntryActions";

interface EntryHeaderProps {
	entry: Entry;
	actions: EntryActions;
}

export function EntryHeader({ entry, actions }: EntryHeaderProps): ReactElement {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const [openSheet, setOpenSheet] = useState<"export" | "menu" | null>(null);
	const closeSheet = (): void => setOpenSheet(null);

	return (
		<>
			<NavigationHeader onExit={navigation.goBack}>
				<IconButton icon={Pencil} label={t("common.edit")} onPress={actions.editEntry} />
				<IconButton
					icon={Share}
					label={t("common.export")}
					onPress={() => setOpenSheet("export")}
				/>
				<IconButton icon={Ellipsis} label={t("entry.more")} onPress={() => setOpenSheet("menu")} />
			</NavigationHeader>
			{openSheet === "export" && <ExportSheet entryIds={[entry.id]} onClose={closeSheet} />}
			{openSheet === "menu" && <EntryMenu entry={entry} actions={actions} onClose={closeSheet} />}
		</>
	);
}

function EntryMenu({
	entry,
	actions,
	onClose,
}: EntryHeaderProps & { onClose: () => void }): ReactElement {
	const { t } = useTranslation();

	function runAction(action: () => void): void {
		onClose();
		action();
	}

	return (
		<Sheet title={entry.title} onClose={onClose}>
			<RowGroup>
				<Row
					icon={RotateCw}
					title={t("entry.rotate")}
					subtitle={t("entry.rotateHint")}
					trailing={null}
					disabled={actions.isRotating}
					onPress={() => runAction(actions.rotateEntry)}
				/>
				<Row
					icon={ScanText}
					title={t("entry.rescanText")}
					subtitle={t("entry.rescanHint")}
					trailing={null}
					onPress={() => runAction(actions.rescanText)}
				/>
			</RowGroup>
			<RowGroup>
				<Row
					icon={Trash}
					title={t("common.delete")}
					trailing={null}
					isDestructive
					onPress={() => runAction(actions.deleteEntry)}
				/>
			</RowGroup>
		</Sheet>
	);
}
