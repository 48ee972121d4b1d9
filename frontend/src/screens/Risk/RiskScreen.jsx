import { isModelOn } from '@leafwall/core/advice/modelChoice.js';
import { HIGH_RISK, riskOnDays } from '@leafwall/core/advice/risk.js';
import { riskHeadline } from '@leafwall/core/advice/riskHeadline.js';
import { timelineDays } from '@leafwall/core/advice/timeline.js';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Words from '../../components/content/Words';
import ScrollPage from '../../components/layout/ScrollPage';
import BlankState from '../../components/status/BlankState';
import NoticeBox from '../../components/status/NoticeBox';
import { usePlot } from '../../hooks/plots/usePlot';
import { useForecast } from '../../hooks/weather/useForecast';
import { usePlotAdvice } from '../../hooks/weather/usePlotAdvice';
import SeasonLinks from '../Season/SeasonLinks';
import ForecastAge from '../Weather/ForecastAge';
import ForecastOrigin from '../Weather/ForecastOrigin';
import RainPanel from '../Weather/gauge/RainPanel';
import NoForecast from '../Weather/NoForecast';
import ModelCard from './ModelCard';
import ModelDrivers from './ModelDrivers';
import TimelineLegend from './TimelineLegend';
import WorstRisk from './WorstRisk';

function RiskWeek({ forecast, plot }) {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState(null);
  const { advice, facts, spraysKnown } = usePlotAdvice(plot, forecast);
  const { risk, today } = facts;
  const week = risk.days.map(({ day }) => day);
  const timeline = timelineDays(advice.rain, today, plot.timeZone);
  const models = forecast.risks.models
    .filter(({ id }) => isModelOn(plot, id))
    .sort((a, b) => a.outOfSeason - b.outOfSeason);
  const headline = riskHeadline(models, advice, facts);
  const openModel = models.find(({ id }) => id === openId);

  if (models.length === 0) {
    return (
      <BlankState
        icon="shield-outline"
        tone="neutral"
        title={t('risk.state.noModel.title')}
        message={t('risk.state.noModel.detail')}
      />
    );
  }
  return (
    <>
      <ForecastAge forecast={forecast} />
      {models.some(({ outOfSeason }) => outOfSeason) && (
        <NoticeBox title={t('risk.state.dormant.title')} message={t('risk.state.dormant.detail')} />
      )}
      {headline && <WorstRisk {...headline} />}
      <ForecastOrigin weather={forecast.weather} />
      {models.map((model, position) => (
        <Fragment key={model.id}>
          <ModelCard
            model={model}
            disease={spraysKnown && advice.diseases.find(({ id }) => id === model.id)}
            week={week}
            timeline={timeline}
            facts={facts}
            onPress={() => setOpenId(model.id)}
          />
          {position === 0 && !model.outOfSeason && <TimelineLegend />}
        </Fragment>
      ))}
      <Words variant="caption">{t('risk.footnote', { high: HIGH_RISK })}</Words>
      <RainPanel timeline={timeline} facts={facts} />
      {openModel && (
        <ModelDrivers
          model={openModel}
          days={riskOnDays(openModel, week)}
          trusted={risk.trusted}
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
}

export default function RiskScreen() {
  const plot = usePlot();
  const forecast = useForecast(plot);
  return (
    <ScrollPage>
      {forecast.weather && forecast.risks ? (
        <RiskWeek forecast={forecast} plot={plot} />
      ) : (
        <NoForecast forecast={forecast} />
      )}
      <SeasonLinks />
    </ScrollPage>
  );
}
