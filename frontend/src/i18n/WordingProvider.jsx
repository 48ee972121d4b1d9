import { createFormat } from '@leafwall/core/units/createFormat.js';
import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { usePreferences } from '../hooks/account/usePreferences';
import { createTranslator } from './createTranslator';
import { FormatContext } from './FormatContext';

export default function WordingProvider({ children }) {
  const { language, units, hour12 } = usePreferences();
  const translator = useMemo(() => createTranslator(language), [language]);
  const format = useMemo(
    () => createFormat({ language, units, hour12 }),
    [language, units, hour12],
  );
  return (
    <I18nextProvider i18n={translator}>
      <FormatContext value={format}>{children}</FormatContext>
    </I18nextProvider>
  );
}
