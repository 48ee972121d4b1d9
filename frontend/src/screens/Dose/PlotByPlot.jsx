import { productText } from '@leafwall/core/units/product.js';
import { useTranslation } from 'react-i18next';
import FactRow from '../../components/content/FactRow';
import Disclosure from '../../components/layout/Disclosure';
import FirstFew from '../../components/layout/FirstFew';
import Panel from '../../components/layout/Panel';
import { useFormat } from '../../hooks/useFormat';
import CanopyChoice from './CanopyChoice';

const PLOTS_AT_A_TIME = 8;

const needsCanopy = ({ sources }) =>
  sources.first === 'typed' || Boolean(sources[sources.first].fault);

/** Each plot's canopy, water and doses. Those that still need a canopy come first. */
export default function PlotByPlot({ plan }) {
  const { t } = useTranslation();
  const unmeasured = plan.sites.filter(needsCanopy);
  const sites = [...unmeasured, ...plan.sites.filter((site) => !needsCanopy(site))];

  return (
    <Disclosure label={t('dose.plotByPlot')} mustShow={unmeasured.length > 0}>
      <FirstFew items={sites} step={PLOTS_AT_A_TIME}>
        {(site) => <PlotDoses key={site.plot.id} site={site} plan={plan} />}
      </FirstFew>
    </Disclosure>
  );
}

function PlotDoses({ site, plan }) {
  const { t } = useTranslation();
  const format = useFormat();
  const planned = plan.plots.find(({ plot }) => plot === site.plot);
  return (
    <Panel title={site.plot.name}>
      <CanopyChoice site={site} lines={plan.lines} />
      <FactRow name={t('dose.water')} value={format.measure('waterRate', planned?.waterLHa)} />
      {planned?.products.map(({ key, entry, fault }) => (
        <FactRow
          key={key}
          name={entry.name ?? t('dose.product')}
          value={fault ? null : productText(format, entry.dosePerHa, entry.unit, 'perArea')}
        />
      ))}
    </Panel>
  );
}
