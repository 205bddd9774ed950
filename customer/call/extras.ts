// What a call has besides picture and sound. It is fetched as the call begins, and no frame waits for it.
export { PanelButtons, Panels } from '../panels/Panels';
export { HoldStatus } from './HoldStatus';
export { PhotoQuestion } from './PhotoQuestion';
export { SharingStatus } from './SharingStatus';
export { TransferStatus } from './TransferStatus';
