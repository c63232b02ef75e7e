export { reopenJourney } from './reopening';
