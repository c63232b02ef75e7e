import { journeyRoute } from '@/components/JourneyScreen';
import { HabitsScreen } from '@/features/habits/HabitsScreen';

export default journeyRoute(HabitsScreen);
