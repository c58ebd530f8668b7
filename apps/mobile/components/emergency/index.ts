export { EmergencySheet } from './EmergencySheet';
export { EmergencyLink, EmergencySheetHost } from './EmergencyLink';
