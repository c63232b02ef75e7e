import { journeyRoute } from '@/components/JourneyScreen';
import { CameraScreen } from '@/features/photos/CameraScreen';

export default journeyRoute(CameraScreen);
