import { useMutation } from "@tanstack/react-query";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { LabeledInput } from "@/components/ui/LabeledInput";
import { Sheet } from "@/components/ui/Sheet";
import type { Todo } from "@/domain/models";
import { TODO_RULE, validateText } from "@/domain/validation";
import { useServices } from "@/stores/appContext";

interface TodoSheetProps {
	todo: Todo;
	onClose: () => void;
}

export function TodoSheet(props: TodoSheetProps): ReactElement {
	const { t } = useTranslation();
	const [hasChanges, setHasChanges] = useState(false);
	return (
		// Once there is typed text, only Save and Cancel close the sheet: a stray swipe would lose it.
		<Sheet title={t("ai.editTodo")} isDismissible={!hasChanges} onClose={props.onClose}>
			<TodoForm {...props} onChange={setHasChanges} />
		</Sheet>
	);
}

interface TodoFormProps extends TodoSheetProps {
	onChange: (hasChanges: boolean) => void;
}

function TodoForm({ todo, onChange, onClose }: TodoFormProps): ReactElement {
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

	function handleChangeText(newText: string): void {
		setText(newText);
		onChange(newText !== todo.text);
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
				onChangeText={handleChangeText}
			/>
			<View style={styles.actions}>
				{hasChanges ? (
					<Button
						label={t("common.cancel")}
						variant="secondary"
						onPress={onClose}
						style={styles.action}
					/>
				) : (
					<Button
						label={t("common.delete")}
						variant="danger"
						icon={Trash}
						isBusy={deletion.isPending}
						onPress={deletion.mutate}
						style={styles.action}
					/>
				)}
				<Button
					label={t("common.save")}
					disabled={errorCode !== null}
					isBusy={saving.isPending}
					onPress={hasChanges ? saving.mutate : onClose}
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
