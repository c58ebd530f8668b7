export { CountryScreen as default } from '@/components/account/CountryScreen';
