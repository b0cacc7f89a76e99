export { PaymentScreen as default } from '../../../components/checkout/PaymentScreen';
