import { journeyRoute } from '@/components/JourneyScreen';
import { HabitScreen } from '@/features/habits/HabitScreen';

export default journeyRoute(HabitScreen);
