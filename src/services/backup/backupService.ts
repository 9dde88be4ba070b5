import type { ServiceContext } from "../serviceContext";

export interface BackupService {
	deleteBackupFiles(): Promise<void>;
}

export function createBackupService(_context: ServiceContext): BackupService {
	return { deleteBackupFiles: async () => {} };
}
