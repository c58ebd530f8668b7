export { WithdrawalScreen as default } from '@/components/orders/withdrawal/WithdrawalScreen';
