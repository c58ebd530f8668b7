export { EmergencySheet } from './EmergencySheet';
export { EmergencyLink } from './EmergencyLink';
