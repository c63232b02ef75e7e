import { journeyRoute } from '@/components/JourneyScreen';
import { UrgeScreen } from '@/features/urge/UrgeScreen';

export default journeyRoute(UrgeScreen);
