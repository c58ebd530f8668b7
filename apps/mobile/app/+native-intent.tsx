export { redirectSystemPath } from '@/lib/systemLinks';
