import { HIGH_RISK, highestRisk, riskOnDays } from '@leafwall/core/advice/risk.js';
import { shownDays } from '@leafwall/core/weather/forecast.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Words from '../../components/content/Words';
import ScrollPage from '../../components/layout/ScrollPage';
import BlankState from '../../components/status/BlankState';
import NoticeBox from '../../components/status/NoticeBox';
import { usePlot } from '../../hooks/plots/usePlot';
import { useForecast } from '../../hooks/weather/useForecast';
import ForecastAge from '../Weather/ForecastAge';
import ForecastOrigin from '../Weather/ForecastOrigin';
import NoForecast from '../Weather/NoForecast';
import ModelCard from './ModelCard';
import ModelDrivers from './ModelDrivers';
import WorstRisk from './WorstRisk';

function RiskWeek({ forecast, timeZone }) {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState(null);
  const week = shownDays(forecast.now, timeZone);
  const models = forecast.risks.models
    .map((model) => ({
      ...model,
      days: riskOnDays(model, week),
    }))
    .sort((a, b) => a.outOfSeason - b.outOfSeason);
  const worst = highestRisk(models, week);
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
      {worst && <WorstRisk risk={worst} />}
      <ForecastOrigin weather={forecast.weather} />
      {models.map((model) => (
        <ModelCard key={model.id} model={model} onPress={() => setOpenId(model.id)} />
      ))}
      <Words variant="caption">{t('risk.footnote', { high: HIGH_RISK })}</Words>
      {openModel && <ModelDrivers model={openModel} onClose={() => setOpenId(null)} />}
    </>
  );
}

export default function RiskScreen() {
  const plot = usePlot();
  const forecast = useForecast(plot);
  return (
    <ScrollPage>
      {forecast.weather && forecast.risks ? (
        <RiskWeek forecast={forecast} timeZone={plot.timeZone} />
      ) : (
        <NoForecast forecast={forecast} />
      )}
    </ScrollPage>
  );
}
