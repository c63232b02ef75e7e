import { journeyRoute } from '@/components/JourneyScreen';
import { HomeScreen } from '@/features/counter/HomeScreen';

export default journeyRoute(HomeScreen);
