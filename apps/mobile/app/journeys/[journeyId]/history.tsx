import { journeyRoute } from '@/components/JourneyScreen';
import { HistoryScreen } from '@/features/counter/HistoryScreen';

export default journeyRoute(HistoryScreen);
