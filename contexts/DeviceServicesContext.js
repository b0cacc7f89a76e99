import { createContext, useContext } from 'react';

const DeviceServicesContext = createContext(null);

export function DeviceServicesProvider({ services, children }) {
  return (
    <DeviceServicesContext.Provider value={services}>
      {children}
    </DeviceServicesContext.Provider>
  );
}

/** @returns {import('../services/device').DeviceServices} */
export function useDeviceServices() {
  return useContext(DeviceServicesContext);
}
