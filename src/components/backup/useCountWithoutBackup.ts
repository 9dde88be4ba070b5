import { useQuery } from "@tanstack/react-query";
import { useServices } from "@/stores/appContext";
import { ARCHIVE_KEY } from "@/stores/queryClient";

/** The number of entries that no backup holds; undefined until it has been read. */
export function useCountWithoutBackup(): number | undefined {
	const { backup } = useServices();
	return useQuery({
		queryKey: [ARCHIVE_KEY, "countWithoutBackup"],
		queryFn: () => backup.countEntriesWithoutBackup(),
	}).data;
}
