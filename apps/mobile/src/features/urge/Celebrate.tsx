import { withCommas } from '@nocontact/domain';
import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import type { JourneyProps } from '@/components/JourneyScreen';
import { LiveCounter } from '@/components/LiveCounter';
import { Stats } from '@/components/Stats';
import { StepIntro } from './StepIntro';

interface CelebrateProps extends JourneyProps {
  resisted: number | undefined;
  wroteLetter: boolean;
}

export function Celebrate({ journey, resisted, wroteLetter }: CelebrateProps): ReactElement {
  const label = resisted === 1 ? 'urge resisted' : 'urges resisted';
  return (
    <>
      <StepIntro title="You didn't reach out" centered>
        {wroteLetter
          ? 'Your letter is safe in your journal, and your time is still counting.'
          : 'You let it pass, and your time is still counting.'}
      </StepIntro>
      {resisted !== undefined && (
        <Card>
          <Stats items={[{ label, value: withCommas(resisted), testID: 'urges-resisted' }]} />
        </Card>
      )}
      <LiveCounter startAt={journey.startAt} />
    </>
  );
}
