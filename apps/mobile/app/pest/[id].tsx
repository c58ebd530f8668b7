export { PestScreen as default } from '@/components/pests/PestScreen';
