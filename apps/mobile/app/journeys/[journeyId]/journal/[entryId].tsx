import { journeyRoute } from '@/components/JourneyScreen';
import { EntryScreen } from '@/features/journal/EntryScreen';

export default journeyRoute(EntryScreen);
