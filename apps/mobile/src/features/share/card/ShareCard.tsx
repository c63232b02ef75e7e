import { type ReactElement, type Ref, useCallback, useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { cardLayoutScale } from '@/services/cardExport';
import { CARD_FRAMES, type CardContent, SIDE_MARGIN } from './content';
import { PathDesign } from './PathDesign';
import { RingDesign } from './RingDesign';
import { StreakDesign } from './StreakDesign';
import { useCardArt } from './useCardArt';

export type CardStatus = 'drawing' | 'ready' | 'failed';

interface ShareCardProps {
  ref: Ref<View>;
  content: CardContent;
  onStatus(status: CardStatus): void;
}

/** Plain views at the image's full size. This very tree is both previewed and captured. */
export function ShareCard({ ref, content, onStatus }: ShareCardProps): ReactElement {
  const scale = cardLayoutScale();
  const px = (pixels: number) => pixels * scale;
  const { width, height, top, bottom } = CARD_FRAMES[content.size];
  const art = useCardArt(content);
  const [groundShown, setGroundShown] = useState(false);
  const [medalShown, setMedalShown] = useState(false);

  const ready = groundShown && (medalShown || content.design !== 'ring');
  const status = art.failed ? 'failed' : ready ? 'ready' : 'drawing';
  useEffect(() => onStatus(status), [onStatus, status]);

  const design = { content, px };
  const frame = {
    width: px(width),
    height: px(height),
    paddingTop: px(top),
    paddingBottom: px(bottom),
    paddingHorizontal: px(SIDE_MARGIN),
    backgroundColor: content.paint.ground.bottom,
  };
  return (
    <View ref={ref} collapsable={false} style={[styles.card, frame]}>
      <Art uri={art.ground} onShown={setGroundShown} />
      {content.design === 'ring' && (
        <RingDesign {...design} medal={<Art uri={art.medal} onShown={setMedalShown} />} />
      )}
      {content.design === 'path' && <PathDesign {...design} />}
      {content.design === 'streak' && <StreakDesign {...design} />}
    </View>
  );
}

interface ArtProps {
  uri: string | undefined;
  onShown(shown: boolean): void;
}

function Art({ uri, onShown }: ArtProps) {
  useEffect(() => () => onShown(false), [uri, onShown]);
  const onLoad = useCallback(() => onShown(true), [onShown]);
  if (!uri) return null;
  return (
    <Image
      key={uri}
      source={{ uri }}
      resizeMode="stretch"
      // Android would otherwise be captured halfway through fading in.
      fadeDuration={0}
      onLoad={onLoad}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
