import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { COVER_LOOKS, coverText } from '../../Risk/coverText';
import { linesByModel } from '../../Today/needText';
import AdviceLine from './AdviceLine';

/** Each disease's cover. Those with the same cover share a line. */
export default function CoverLines({ diseases, timeZone }) {
  const { t } = useTranslation();
  const format = useFormat();
  const sentenceOf = ({ cover }) => coverText(cover, { t, format, timeZone });

  return Object.entries(COVER_LOOKS).flatMap(([state, look]) => {
    const inState = diseases
      .filter(({ cover }) => cover.state === state)
      .map(({ id, cover }) => ({ model: id, cover }));
    return linesByModel(inState, sentenceOf, t).map(({ names, sentence }) => (
      <AdviceLine key={names} {...look} title={names} detail={sentence} />
    ));
  });
}
