export { EmptyLibrary, EmptyLibraryBackdrop } from './EmptyLibrary';
export { LibraryHeader, NewWheelFooter } from './LibraryActions';
export { TemplateGallery } from './TemplateGallery';
export { WheelList } from './WheelList';
