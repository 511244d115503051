import { SkeletonBlock } from '../Skeleton';

const LINE_WIDTHS = ['100%', '95%', '100%', '60%', '100%', '90%', '40%'] as const;

export function ArticleSkeleton() {
  return (
    <>
      <SkeletonBlock height={28} width="75%" />
      <SkeletonBlock height={20} width="45%" />
      {LINE_WIDTHS.map((width, index) => (
        <SkeletonBlock key={index} height={14} width={width} />
      ))}
    </>
  );
}
