import { useContext } from 'react';
import { ServicesContext } from '../services/ServicesContext';

export const useServices = () => useContext(ServicesContext);
