export { AddressBookScreen as default } from '../../components/addresses/AddressBookScreen';
