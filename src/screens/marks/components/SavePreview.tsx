import { FitText } from '#/components/common/Text';
import { ProgressHero } from '#/components/ProgressHero';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { joinWithDots } from '#/i18n/format';
import { useMarksDraft } from './MarksDraft';

/** The total and progress that Save would store. Typing never changes its height. */
export function SavePreview() {
  const { after, child } = useMarksDraft();
  const { short } = useBreakpoints();
  const top = !short && (
    <FitText variant="caption" color="onBrown">
      {joinWithDots(child.name, after.challenge.title)}
    </FitText>
  );
  return <ProgressHero summary={after} compact={short} live top={top} />;
}
