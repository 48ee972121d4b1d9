import { useTranslation } from 'react-i18next';
import LinkRow from '../../components/content/LinkRow';
import Panel from '../../components/layout/Panel';
import ScrollPage from '../../components/layout/ScrollPage';
import { useWorkspace } from '../../hooks/account/useWorkspace';
import NoWorkspace from './NoWorkspace';
import WorkspaceSwitcher from './WorkspaceSwitcher';

const PAGES = [
  { route: 'Products', icon: 'flask-outline' },
  { route: 'Sprayers', icon: 'speedometer-outline' },
  { route: 'Register', icon: 'document-text-outline' },
  { route: 'Sharing', icon: 'people-outline' },
  { route: 'Export', icon: 'share-outline' },
];

export default function FarmScreen({ navigation }) {
  const { t } = useTranslation();
  const { workspace } = useWorkspace();

  if (!workspace) return <NoWorkspace />;
  return (
    <ScrollPage>
      <WorkspaceSwitcher />
      <Panel>
        {PAGES.map(({ route, icon }) => (
          <LinkRow
            key={route}
            icon={icon}
            title={t(`navigation.title.${route}`)}
            subtitle={t(`navigation.about.${route}`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </Panel>
    </ScrollPage>
  );
}
