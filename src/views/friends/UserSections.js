import { useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import SectionHeader from '../components/SectionHeader';
import UserRow from '../components/UserRow';
import ProfileSheet from './ProfileSheet';
import RelationshipActions from './RelationshipActions';

const renderRelationshipActions = userId => <RelationshipActions userId={userId} />;

/**
 * A list of users whose rows open the profile sheet. Each of `sections` is `{ key, title, data }`
 * with user ids in `data`; empty sections are omitted. Other props go to the `SectionList`.
 */
const UserSections = ({ sections, renderActions = renderRelationshipActions, ...listProps }) => {
  const [profileUserId, setProfileUserId] = useState(null);

  return (
    <>
      <SectionList
        sections={sections.filter(({ data }) => data.length > 0)}
        keyExtractor={userId => userId}
        renderSectionHeader={({ section }) => <SectionHeader title={section.title} />}
        renderItem={({ item: userId }) => (
          <UserRow
            userId={userId}
            actions={renderActions(userId)}
            onPress={() => setProfileUserId(userId)}
          />
        )}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        {...listProps}
      />
      <ProfileSheet userId={profileUserId} onClose={() => setProfileUserId(null)} />
    </>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: 16 },
});

export default UserSections;
