import { MutationCache, QueryClient } from "@tanstack/react-query";

/** The first key of every query that reads the database. Each commit refetches these. */
export const ARCHIVE_KEY = "archive";

/** `reportError` receives the failure of each mutation that has no `meta.showsOwnError`. */
export function createQueryClient(reportError: (error: Error) => void): QueryClient {
	return new QueryClient({
		defaultOptions: {
			queries: {
				networkMode: "always",
				retry: false,
				staleTime: Number.POSITIVE_INFINITY,
				throwOnError: true,
			},
			mutations: { networkMode: "always" },
		},
		mutationCache: new MutationCache({
			onError(error, _variables, _result, mutation) {
				if (!mutation.meta?.showsOwnError) reportError(error);
			},
		}),
	});
}

export async function refetchArchiveQueries(queryClient: QueryClient): Promise<void> {
	// Invalidation alone lets a first fetch that began before the commit finish and count as fresh.
	await queryClient.cancelQueries({ queryKey: [ARCHIVE_KEY] });
	await queryClient.invalidateQueries({ queryKey: [ARCHIVE_KEY] });
}
