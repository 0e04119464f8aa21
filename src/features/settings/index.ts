export { FairnessGuide } from './FairnessGuide';
export { SettingsView } from './SettingsView';
