export { PestListScreen as default } from '@/components/pests/PestListScreen';
