import { useDeviceServices } from '../contexts/DeviceServicesContext';

/** Returns a function that makes a server-relative URL absolute. */
export function useResolveApiUrl() {
  const { apiUrl } = useDeviceServices();
  return path => apiUrl + path;
}
