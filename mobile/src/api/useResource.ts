import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import { useServices } from '../services/ServicesContext';
import type { ApiClient } from './client';
import { useResourceStatus, type ResourceStatus } from './useResourceStatus';

export interface Resource<Data> extends ResourceStatus {
  /** Undefined until there is a cached or a fresh response. */
  data: Data | undefined;
}

interface ResourceOptions<Data> extends Omit<UseQueryOptions<Data>, 'queryFn'> {
  fetchData: (api: ApiClient, signal: AbortSignal) => Promise<Data>;
}

/** Returns cached data at once, and requests and polls only while the screen is focused. */
export function useResource<Data>({
  fetchData,
  ...options
}: ResourceOptions<Data>): Resource<Data> {
  const { api } = useServices();
  const query = useQuery({
    subscribed: useIsFocused(),
    ...options,
    queryFn: ({ signal }) => fetchData(api, signal),
  });

  return { data: query.data, ...useResourceStatus(options.queryKey, query) };
}
