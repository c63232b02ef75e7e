import { journeyRoute } from '@/components/JourneyScreen';
import { AchievementsScreen } from '@/features/achievements/AchievementsScreen';

export default journeyRoute(AchievementsScreen);
