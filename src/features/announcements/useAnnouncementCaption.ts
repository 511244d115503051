import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useNow';
import type { AnnouncementHeadline } from '@/services/generated/types.gen';

/** Returns a line such as "Today · HR". */
export function useAnnouncementCaption({ publishedAt, authorDept }: AnnouncementHeadline): string {
  const { formatRelativeDate, getCompanyDate } = useFormatters();
  return `${formatRelativeDate(getCompanyDate(publishedAt), useToday())} · ${authorDept}`;
}
