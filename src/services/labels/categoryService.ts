import { v4 as createUuid } from "uuid";
import {
	deleteCategory,
	findCategoryByName,
	getNextSortOrder,
	insertCategory,
	listCategories,
	updateCategory,
} from "@/database/categoryRepository";
import type { SqlReader } from "@/database/database";
import { ValidationError } from "@/domain/errors";
import type { Category, WithEntryCount } from "@/domain/models";
import { CATEGORY_NAME_RULE, parseText } from "@/domain/validation";
import type { ServiceContext } from "../serviceContext";

export type CategoryInput = Pick<Category, "name" | "colour">;

export interface CategoryService {
	listCategories(): Promise<WithEntryCount<Category>[]>;
	createCategory(input: CategoryInput): Promise<Category>;
	updateCategory(categoryId: string, input: CategoryInput): Promise<void>;
	/** Its entries become uncategorised. */
	deleteCategory(categoryId: string): Promise<void>;
}

async function parseCategory(
	reader: SqlReader,
	id: string,
	input: CategoryInput,
): Promise<Omit<Category, "sortOrder">> {
	const name = parseText(CATEGORY_NAME_RULE, input.name);
	const existingCategory = await findCategoryByName(reader, name);
	if (existingCategory && existingCategory.id !== id)
		throw new ValidationError("categoryNameTaken");
	return { id, name, colour: input.colour.toUpperCase() };
}

export function createCategoryService({ database }: ServiceContext): CategoryService {
	return {
		listCategories: () => listCategories(database),
		createCategory: (input) =>
			database.runTransaction(async (transaction) => {
				const category = {
					...(await parseCategory(transaction, createUuid(), input)),
					sortOrder: await getNextSortOrder(transaction),
				};
				await insertCategory(transaction, category);
				return category;
			}),
		updateCategory: (categoryId, input) =>
			database.runTransaction(async (transaction) =>
				updateCategory(transaction, await parseCategory(transaction, categoryId, input)),
			),
		deleteCategory: (categoryId) =>
			database.runTransaction((transaction) => deleteCategory(transaction, categoryId)),
	};
}
