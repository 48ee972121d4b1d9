import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import Words from '../../components/content/Words';
import ListPage from '../../components/layout/ListPage';
import BlankState from '../../components/status/BlankState';
import BusyState from '../../components/status/BusyState';
import NoticeBox from '../../components/status/NoticeBox';
import { useWorkspace } from '../../hooks/account/useWorkspace';
import { useToday } from '../../hooks/today/useToday';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import ForecastOrigin from '../Weather/ForecastOrigin';
import { adviceMessage, oldestForecast } from './adviceMessage';
import NeedCard from './NeedCard';
import QuickActions from './QuickActions';
import TodayBanner from './TodayBanner';

/** Cards are tall, and three fill any phone. */
const CARDS_DRAWN_FIRST = 3;

export default function TodayScreen({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { dialogs } = useServices();
  const { switchTo } = useWorkspace();
  const { cards, farms, absent, loading, offerFor, now } = useToday();

  const open = useCallback(
    async (workspace, route, params) => {
      await switchTo(workspace.id);
      navigation.navigate(route, params);
    },
    [navigation, switchTo],
  );

  function share({ workspace }) {
    const ofWorkspace = cards.filter((card) => card.workspace.id === workspace.id);
    return dialogs.shareText(adviceMessage(ofWorkspace, offerFor, { t, format, now }));
  }

  const names = absent.map(({ name }) => name).join(', ');
  const absence =
    names && (loading ? t('today.arriving', { names }) : t('today.absent', { names }));
  if (cards.length === 0) {
    if (loading) return <BusyState message={t('today.loading')} />;
    return (
      <BlankState
        icon={absence ? 'cloud-offline-outline' : 'sunny-outline'}
        tone={absence ? 'caution' : undefined}
        title={t('today.emptyTitle')}
        message={absence || t('today.empty')}
        action={{ label: t('today.toPlots'), onPress: () => navigation.navigate('Plots') }}
      />
    );
  }

  const forecast = oldestForecast(cards);
  return (
    <ListPage
      data={cards}
      initialNumToRender={CARDS_DRAWN_FIRST}
      renderItem={({ item, index }) => (
        <NeedCard
          card={item}
          offerFor={offerFor}
          namesWorkspace={farms.length > 1}
          isFirst={index === 0}
          now={now}
          onOpen={open}
        />
      )}
      ListHeaderComponent={
        <>
          <TodayBanner cards={cards} lacksPlots={absent.length > 0} forecast={forecast} now={now} />
          {absence ? <NoticeBox tone="caution" message={absence} /> : null}
          {forecast && <ForecastOrigin weather={forecast} />}
          <QuickActions farms={farms} onShare={share} />
        </>
      }
      ListFooterComponent={<Words variant="caption">{t('weather.labelPrevails')}</Words>}
    />
  );
}
