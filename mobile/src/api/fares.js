import { useQuery } from '@tanstack/react-query';
import { api } from './client';

export function useFares() {
  return useQuery({ queryKey: ['fares'], queryFn: () => api.get('/fares') });
}
