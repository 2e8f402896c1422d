export { auth } from './auth';
export { common } from './common';
export { documents } from './documents';
export { errors } from './errors';
export { help } from './help';
export { markup } from './markup';
export { tickets } from './tickets';
export { travel } from './travel';
