export { ProductScreen as default } from '@/components/shop/ProductScreen';
