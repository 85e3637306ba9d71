import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../account/use-account';

export function getFileQueryKey(fileId: string) {
  return ['file', fileId] as const;
}

export function useFile(fileId: string) {
  const { files } = useAccount();
  return useQuery({ queryKey: getFileQueryKey(fileId), queryFn: () => files.getFile(fileId) });
}
