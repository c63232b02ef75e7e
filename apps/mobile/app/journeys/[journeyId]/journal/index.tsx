import { journeyRoute } from '@/components/JourneyScreen';
import { JournalScreen } from '@/features/journal/JournalScreen';

export default journeyRoute(JournalScreen);
