import { createContext } from 'react';

/** The phone's features and the server, as an entry point handed them to the App. */
export const ServicesContext = createContext(null);
