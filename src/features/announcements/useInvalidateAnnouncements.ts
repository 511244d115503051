import { useInvalidateTags } from '@/hooks/useInvalidateTags';

export function useInvalidateAnnouncements(): () => void {
  return useInvalidateTags(['announcements', 'home', 'notifications']);
}
