export { AddressListScreen as default } from '@/components/account/addresses/AddressListScreen';
