export { AddressFormScreen as default } from '../../components/addresses/AddressFormScreen';
