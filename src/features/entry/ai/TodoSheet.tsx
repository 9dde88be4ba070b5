import { useMutation } from "@tanstack/react-query";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FormSheet, useUnsavedChanges } from "@/components/FormSheet";
import { Button } from "@/components/ui/Button";
import { LabeledInput } from "@/components/ui/LabeledInput";
import type { Todo } from "@/domain/models";
import { TODO_RULE, validateText } from "@/domain/validation";
import { useServices } from "@/stores/appContext";

interface TodoSheetProps {
	todo: Todo;
	onClose: () => void;
}

export function TodoSheet(props: TodoSheetProps): ReactElement {
	const { t } = useTranslation();
	return (
		<FormSheet title={t("ai.editTodo")} onClose={props.onClose}>
			<TodoForm {...props} />
		</FormSheet>
	);
}

function TodoForm({ todo, onClose }: TodoSheetProps): ReactElement {
	const { t } = useTranslation();
	const { ai } = useServices();
	const [text, setText] = useState(todo.text);
	const saving = useMutation({
		mutationFn: () => ai.renameTodo(todo.id, text),
		onSuccess: onClose,
	});
	const deletion = useMutation({ mutationFn: () => ai.deleteTodo(todo.id), onSuccess: onClose });
	const errorCode = validateText(TODO_RULE, text);
	const hasChanges = text !== todo.text;
	useUnsavedChanges(hasChanges);

	function saveText(): void {
		if (!hasChanges) onClose();
		else if (!errorCode) saving.mutate();
	}

	return (
		<>
			<LabeledInput
				label={t("ai.todo")}
				value={text}
				errorMessage={errorCode && t(`validation.${errorCode}`)}
				multiline
				submitBehavior="blurAndSubmit"
				enterKeyHint="done"
				onChangeText={setText}
				onSubmitEditing={saveText}
			/>
			<View style={styles.actions}>
				<Button
					label={t("common.delete")}
					variant="danger"
					icon={Trash}
					isBusy={deletion.isPending}
					onPress={deletion.mutate}
					style={styles.action}
				/>
				<Button
					label={t("common.save")}
					disabled={errorCode !== null}
					isBusy={saving.isPending}
					onPress={saveText}
					style={styles.action}
				/>
			</View>
		</>
	);
}

const styles = StyleSheet.create({
	actions: { flexDirection: "row", gap: 10 },
	action: { flex: 1 },
});
