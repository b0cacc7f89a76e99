export { ScanResultScreen as default } from '../../components/scanResult/ScanResultScreen';
