import { useIsFocused } from '@react-navigation/native';

/**
 * Runs a query hook only while the screen is in front, so that a save on a
 * screen above does not re-read whole histories. `data` is null until it is
 * ready and after a failure; a covered screen keeps its last data.
 */
export const useFocusedQuery = (useQuery, argument) => {
  const { data, isError, refetch } = useQuery(argument, {
    skip: !useIsFocused(),
  });
  return { data: isError ? null : (data ?? null), isError, refetch };
};
