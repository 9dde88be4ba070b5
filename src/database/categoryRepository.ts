import type { Category, WithEntryCount } from "@/domain/models";
import { createNameKey } from "@/domain/text/names";
import type { SqlReader, Transaction } from "./database";

const CATEGORY_COLUMNS = "id, name, colour, sort_order AS sortOrder";

export function listCategories(reader: SqlReader): Promise<WithEntryCount<Category>[]> {
	return reader.query(`
		SELECT ${CATEGORY_COLUMNS},
			(SELECT count(*) FROM entries WHERE category_id = categories.id) AS entryCount
		FROM categories ORDER BY sort_order, name_key`);
}

export async function findCategory(
	reader: SqlReader,
	categoryId: string,
): Promise<Category | null> {
	const [category] = await reader.query<Category>(
		`SELECT ${CATEGORY_COLUMNS} FROM categories WHERE id = ?`,
		[categoryId],
	);
	return category ?? null;
}

export async function findCategoryByName(
	reader: SqlReader,
	name: string,
): Promise<Category | null> {
	const [category] = await reader.query<Category>(
		`SELECT ${CATEGORY_COLUMNS} FROM categories WHERE name_key = ?`,
		[createNameKey(name)],
	);
	return category ?? null;
}

export async function getNextSortOrder(reader: SqlReader): Promise<number> {
	const [row] = await reader.query<{ sortOrder: number }>(
		"SELECT coalesce(max(sort_order) + 1, 0) AS sortOrder FROM categories",
	);
	return row.sortOrder;
}

export async function insertCategory(transaction: Transaction, category: Category): Promise<void> {
	await transaction.run(
		"INSERT INTO categories (id, name, name_key, colour, sort_order) VALUES (?, ?, ?, ?, ?)",
		[category.id, category.name, createNameKey(category.name), category.colour, category.sortOrder],
	);
}

export async function updateCategory(
	transaction: Transaction,
	category: Omit<Category, "sortOrder">,
): Promise<void> {
	await transaction.run("UPDATE categories SET name = ?, name_key = ?, colour = ? WHERE id = ?", [
		category.name,
		createNameKey(category.name),
		category.colour,
		category.id,
	]);
}

export async function deleteCategory(transaction: Transaction, categoryId: string): Promise<void> {
	await transaction.run("DELETE FROM categories WHERE id = ?", [categoryId]);
}
