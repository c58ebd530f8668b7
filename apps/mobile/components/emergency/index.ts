export { EmergencyLink, EmergencySheetHost, openEmergencySheet } from './EmergencyLink';
