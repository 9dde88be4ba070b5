import FileCode from "lucide-react-native/icons/file-code";
import FileText from "lucide-react-native/icons/file-text";
import Image from "lucide-react-native/icons/image";
import TextAlignStart from "lucide-react-native/icons/text-align-start";
import type { ExportFormat } from "@/domain/export/exportFormats";
import type { IconComponent } from "../ui/Icon";

export const FORMAT_ICONS: Record<ExportFormat, IconComponent> = {
	pdf: FileText,
	jpeg: Image,
	text: TextAlignStart,
	markdown: FileCode,
};
