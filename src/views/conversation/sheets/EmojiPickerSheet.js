import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import {
  applySkinTone,
  EMOJI_CATEGORIES,
  getCategoryEmojis,
  SKIN_TONES,
} from '../../../text/emojiCategories';
import IconButton from '../../components/IconButton';
import SectionHeader from '../../components/SectionHeader';
import Sheet from '../../components/Sheet';
import EmojiButton from './EmojiButton';

const ICON_BY_CATEGORY = {
  smileys: 'emoticon-outline',
  people: 'hand-wave-outline',
  nature: 'paw',
  food: 'food-apple-outline',
  travel: 'airplane',
  activities: 'soccer',
  objects: 'lightbulb-outline',
  symbols: 'shape-outline',
  flags: 'flag-outline',
};

const MIN_CELL_WIDTH = 46;
const GRID_PADDING = 8;
const HEIGHT_SHARE = 0.6;
const MIN_WIDTH_FOR_ALL_TABS = 384;
// On a narrower phone, half a tab shows that the row scrolls.
const NARROW_VISIBLE_TAB_COUNT = 6.5;

const CategoryTabs = ({ selectedCategory, onSelect }) => {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const tabWidth =
    width / (width < MIN_WIDTH_FOR_ALL_TABS ? NARROW_VISIBLE_TAB_COUNT : EMOJI_CATEGORIES.length);

  return (
    <ScrollView horizontal role="tablist" showsHorizontalScrollIndicator={false}>
      {EMOJI_CATEGORIES.map(category => {
        const isSelected = category === selectedCategory;
        return (
          <IconButton
            key={category}
            role="tab"
            aria-selected={isSelected}
            icon={ICON_BY_CATEGORY[category]}
            label={t(`conversation.emoji.${category}`)}
            color={isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant'}
            backgroundColor={isSelected ? 'primaryContainer' : 'transparent'}
            onPress={() => onSelect(category)}
            style={{ width: tabWidth }}
          />
        );
      })}
    </ScrollView>
  );
};

const SkinTones = ({ selectedTone, onSelect }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View
      role="group"
      aria-label={t('conversation.emoji.skinTone')}
      style={[styles.skinTones, { backgroundColor: colors.background }]}>
      {SKIN_TONES.map(tone => (
        <EmojiButton
          key={tone}
          emoji={applySkinTone('✋', tone)}
          isSelected={tone === selectedTone}
          onPress={() => onSelect(tone)}
        />
      ))}
    </View>
  );
};

const EmojiPicker = ({ onSelect }) => {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const [category, setCategory] = useState(EMOJI_CATEGORIES[0]);
  const [skinTone, setSkinTone] = useState(SKIN_TONES[0]);
  const emojis = useMemo(() => getCategoryEmojis(category), [category]);
  const columnCount = Math.floor((width - 2 * GRID_PADDING) / MIN_CELL_WIDTH);
  const hasSkinTones = category === 'people';

  return (
    <View style={[styles.picker, { height: height * HEIGHT_SHARE }]}>
      <View>
        <CategoryTabs selectedCategory={category} onSelect={setCategory} />
      </View>
      <SectionHeader title={t(`conversation.emoji.${category}`)} />
      {hasSkinTones && <SkinTones selectedTone={skinTone} onSelect={setSkinTone} />}
      <FlatList
        key={`${category}/${columnCount}`}
        data={emojis}
        numColumns={columnCount}
        keyExtractor={emoji => emoji}
        windowSize={5}
        contentContainerStyle={styles.grid}
        renderItem={({ item }) => (
          <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <EmojiButton
              emoji={hasSkinTones ? applySkinTone(item, skinTone) : item}
              onPress={onSelect}
            />
          </View>
        )}
      />
    </View>
  );
};

const EmojiPickerSheet = ({ onSelect, ...sheetProps }) => {
  const { t } = useTranslation();
  return (
    <Sheet label={t('conversation.reactions.more')} isScrollable={false} {...sheetProps}>
      <EmojiPicker onSelect={onSelect} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  picker: { flexShrink: 1 },
  skinTones: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: 16,
    marginBottom: 8,
    borderRadius: 22,
  },
  grid: { paddingHorizontal: GRID_PADDING },
  cell: { alignItems: 'center' },
});

export default EmojiPickerSheet;
