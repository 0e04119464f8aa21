export { ImportPreview } from './import/ImportPreview';
export { ImportSources } from './import/ImportSources';
export { useImport } from './import/useImport';
export { SharePanel } from './share/SharePanel';
