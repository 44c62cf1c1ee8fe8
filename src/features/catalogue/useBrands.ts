import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../core/api/ApiContext';
import { catalogueKeys } from './catalogue.keys';
import { fetchBrands } from './catalogue.service';

export function useBrands(): UseQueryResult<string[]> {
  const api = useApi();
  return useQuery({ queryKey: catalogueKeys.brands, queryFn: () => fetchBrands(api) });
}
