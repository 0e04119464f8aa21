export { LockProvider, useRequestGrant } from './LockProvider';
