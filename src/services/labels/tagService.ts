import {
	deleteTag,
	findTagByName,
	listTags,
	moveTagLinks,
	updateTag,
} from "@/database/tagRepository";
import { ValidationError } from "@/domain/errors";
import type { Tag, WithEntryCount } from "@/domain/models";
import { parseText, TAG_NAME_RULE } from "@/domain/validation";
import type { ServiceContext } from "../serviceContext";

export interface TagService {
	/** Most used first. */
	listTags(): Promise<WithEntryCount<Tag>[]>;
	/** Rejects with the code "tagNameTaken" when another tag has that name. */
	renameTag(tagId: string, name: string): Promise<void>;
	/** Gives the source tag's entries the target tag, then deletes the source tag. */
	mergeTags(sourceTagId: string, targetTagId: string): Promise<void>;
	deleteTag(tagId: string): Promise<void>;
}

export function createTagService({ database }: ServiceContext): TagService {
	return {
		listTags: () => listTags(database),
		renameTag: (tagId, typedName) =>
			database.runTransaction(async (transaction) => {
				const name = parseText(TAG_NAME_RULE, typedName);
				const existingTag = await findTagByName(transaction, name);
				if (existingTag && existingTag.id !== tagId) throw new ValidationError("tagNameTaken");
				await updateTag(transaction, { id: tagId, name });
			}),
		mergeTags: (sourceTagId, targetTagId) =>
			database.runTransaction(async (transaction) => {
				if (sourceTagId === targetTagId) return;
				await moveTagLinks(transaction, sourceTagId, targetTagId);
				await deleteTag(transaction, sourceTagId);
			}),
		deleteTag: (tagId) => database.runTransaction((transaction) => deleteTag(transaction, tagId)),
	};
}
