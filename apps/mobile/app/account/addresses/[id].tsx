export { AddressScreen as default } from '@/components/account/addresses/AddressScreen';
