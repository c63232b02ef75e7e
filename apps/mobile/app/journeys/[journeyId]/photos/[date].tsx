import { journeyRoute } from '@/components/JourneyScreen';
import { PhotoScreen } from '@/features/photos/PhotoScreen';

export default journeyRoute(PhotoScreen);
