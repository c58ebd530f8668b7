export { common } from './common';
export { errors } from './errors';
export { home } from './home';
export { notifications } from './notifications';
export { chat } from './chat';
export { emergency } from './emergency';
export { household } from './household';
export { plan } from './plan';
