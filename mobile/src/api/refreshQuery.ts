import type { QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Requests a query now, in place of any scheduled retry. Resolves when that first attempt ends,
 * whereas a plain refetch stays pending through minutes of retries.
 */
export async function refreshQuery(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  const filters = { queryKey, exact: true };
  await queryClient.cancelQueries(filters);
  const refetch = queryClient.refetchQueries(filters);

  await new Promise<void>((resolve) => {
    const unsubscribe = queryClient.getQueryCache().subscribe(() => {
      if (queryClient.getQueryState(queryKey)?.fetchFailureReason) {
        resolve();
      }
    });
    void refetch.then(resolve).finally(unsubscribe);
  });
}
