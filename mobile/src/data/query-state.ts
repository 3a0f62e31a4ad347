/** The part of a React Query result that screens use. `data` outlives a failed refetch. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  isPending: boolean;
  isRefetching: boolean;
  refetch: () => Promise<unknown>;
}

export function replaceQueryData<Data>(
  { error, isPending, isRefetching, refetch }: QueryState<unknown>,
  data: Data | undefined,
): QueryState<Data> {
  return { data, error, isPending: isPending && data === undefined, isRefetching, refetch };
}
