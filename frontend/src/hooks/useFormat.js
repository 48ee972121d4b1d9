import { useContext } from 'react';
import { FormatContext } from '../i18n/FormatContext';

/** Numbers, measures and dates in the user's language and units. */
export const useFormat = () => useContext(FormatContext);
