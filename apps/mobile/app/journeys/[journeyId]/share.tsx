import { journeyRoute } from '@/components/JourneyScreen';
import { ShareScreen } from '@/features/share/ShareScreen';

export default journeyRoute(ShareScreen);
