export { common } from './common';
export { errors } from './errors';
export { home } from './home';
export { notifications } from './notifications';
