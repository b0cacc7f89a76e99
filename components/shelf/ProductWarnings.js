import { listProductWarnings } from '../../utils/productText';
import { Badge } from '../ui';

/** Red badges for whatever makes an owned product unsuitable. */
export function ProductWarnings({ product }) {
  return listProductWarnings(product).map(label => (
    <Badge key={label} tone='critical' icon='warning' label={label} />
  ));
}
