import { journeyRoute } from '@/components/JourneyScreen';
import { EditJourneyScreen } from '@/features/journeys/EditJourneyScreen';

export default journeyRoute(EditJourneyScreen);
