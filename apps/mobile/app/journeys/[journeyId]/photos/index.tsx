import { journeyRoute } from '@/components/JourneyScreen';
import { PhotosScreen } from '@/features/photos/PhotosScreen';

export default journeyRoute(PhotosScreen);
