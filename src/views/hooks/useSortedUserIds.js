import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';

import { normalizeUsername } from '../../../functions/shared/normalize.js';
import { loadProfile } from '../../redux/profiles/profileThunks';
import { selectProfileById, selectProfilesById } from '../../redux/profiles/profilesSlice';
import { combineStopFunctions } from '../../redux/startTasks';

// Latin accents and Arabic vowel marks.
const COMBINING_MARKS = /[\u0300-\u036F\u064B-\u065F]/g;

const foldText = text => text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();

/**
 * Returns the `userIds` whose display name or username contains `filterText`, sorted by display
 * name. Users without a known name come last, and their profiles are fetched.
 */
const useSortedUserIds = (userIds, filterText = '') => {
  const { language } = useTranslation().i18n;
  const store = useStore();
  const profilesById = useSelector(selectProfilesById);
  const collator = useMemo(() => new Intl.Collator(language), [language]);

  useEffect(() => {
    const missingIds = userIds.filter(userId => !selectProfileById(store.getState(), userId));
    return combineStopFunctions(missingIds.map(userId => store.dispatch(loadProfile(userId))));
  }, [store, userIds]);

  const sortedIds = useMemo(() => {
    const getName = userId => profilesById[userId]?.displayName;
    const namedIds = userIds
      .filter(getName)
      .sort((first, second) => collator.compare(getName(first), getName(second)));
    return [...namedIds, ...userIds.filter(userId => !getName(userId))];
  }, [collator, profilesById, userIds]);

  return useMemo(() => {
    const query = foldText(normalizeUsername(filterText));
    return sortedIds.filter(userId => {
      const { displayName = '', username = '' } = profilesById[userId] ?? {};
      return foldText(displayName).includes(query) || username.includes(query);
    });
  }, [filterText, profilesById, sortedIds]);
};

export default useSortedUserIds;
