import { useTranslation } from 'react-i18next';

import Header from '../components/Header';
import OfflineNotice from '../components/OfflineNotice';
import Screen from '../components/Screen';
import GroupContent from './GroupContent';
import GroupSummary from './GroupSummary';
import MemberList from './MemberList';

const GroupInfoScreen = ({ route }) => {
  const { t } = useTranslation();

  return (
    <Screen>
      <Header title={t('groups.info.title')} hasBackButton />
      <OfflineNotice />
      <GroupContent conversationId={route.params.conversationId}>
        {group => <MemberList group={group} header={<GroupSummary group={group} />} />}
      </GroupContent>
    </Screen>
  );
};

export default GroupInfoScreen;
