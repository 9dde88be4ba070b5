import { useMutation } from "@tanstack/react-query";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import ListChecks from "lucide-react-native/icons/list-checks";
import { type PropsWithChildren, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { CheckIndicator } from "@/components/ui/indicators";
import { Notice } from "@/components/ui/Notice";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { AiResultWithTodos } from "@/database/aiResultRepository";
import type { Todo } from "@/domain/models";
import { useServices } from "@/stores/appContext";
import { CopyButton } from "../CopyButton";
import { TodoSheet } from "./TodoSheet";

interface TodoSectionProps extends PropsWithChildren {
	result: AiResultWithTodos | undefined;
	/** Locks the list, because the reply would silently replace any change. */
	isReplacing: boolean;
}

function formatChecklist(todos: readonly Todo[]): string {
	return todos.map(({ done, text }) => `- [${done ? "x" : " "}] ${text}`).join("\n");
}

/** Its children, the state of a request, go below the stored to-dos. */
export function TodoSection({ result, isReplacing, children }: TodoSectionProps): ReactElement {
	const { t } = useTranslation();
	const [editedTodo, setEditedTodo] = useState<Todo | null>(null);

	if (!result?.todos.length) {
		const reason = result?.edited ? "allDeleted" : "noneFound";
		return (
			<Section label={t("ai.todos.label")}>
				{result && !isReplacing && (
					<Notice
						icon={ListChecks}
						title={t(`ai.${reason}.title`)}
						message={t(`ai.${reason}.message`)}
					/>
				)}
				{children}
			</Section>
		);
	}

	const { todos } = result;
	const doneCount = todos.filter(({ done }) => done).length;
	return (
		<Section
			label={t("ai.todoProgress", { doneCount, todoCount: todos.length })}
			accessory={<CopyButton label={t("ai.todos.copy")} text={formatChecklist(todos)} />}
		>
			<RowGroup>
				{todos.map((todo) => (
					<TodoRow
						key={todo.id}
						todo={todo}
						disabled={isReplacing}
						onEdit={() => setEditedTodo(todo)}
					/>
				))}
			</RowGroup>
			{children}
			{editedTodo && <TodoSheet todo={editedTodo} onClose={() => setEditedTodo(null)} />}
		</Section>
	);
}

interface TodoRowProps {
	todo: Todo;
	disabled: boolean;
	onEdit: () => void;
}

function TodoRow({ todo: { id, text, done }, disabled, onEdit }: TodoRowProps): ReactElement {
	const { t } = useTranslation();
	const { ai } = useServices();
	const toggling = useMutation({ mutationFn: () => ai.toggleTodo(id) });
	return (
		<View style={styles.row}>
			<Touchable
				role="checkbox"
				aria-label={text}
				aria-checked={done}
				haptic="selection"
				disabled={disabled}
				onPress={toggling.mutate}
				style={styles.checkbox}
			>
				<CheckIndicator isChecked={done} />
				<Text
					variant="row"
					color={done ? "textSecondary" : "textPrimary"}
					style={[styles.text, done && styles.doneText]}
				>
					{text}
				</Text>
			</Touchable>
			<IconButton
				icon={Ellipsis}
				label={t("ai.editOrDeleteTodo", { text })}
				variant="plain"
				disabled={disabled}
				onPress={onEdit}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", marginRight: -12 },
	checkbox: {
		flex: 1,
		minHeight: 56,
		flexDirection: "row",
		alignItems: "center",
		gap: 12,
		paddingVertical: 12,
	},
	text: { flex: 1 },
	doneText: { textDecorationLine: "line-through" },
});
