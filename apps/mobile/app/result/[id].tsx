export { ResultScreen as default } from '@/components/plan/ResultScreen';
