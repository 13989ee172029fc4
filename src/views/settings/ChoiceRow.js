import { useState } from 'react';
import { View } from 'react-native';

import Icon from '../components/Icon';
import MenuRow from '../components/MenuRow';
import RadioRow from '../components/RadioRow';
import Sheet from '../components/Sheet';

/** A row that opens a sheet to choose one key of `labelByValue`. */
const ChoiceRow = ({ icon, label, labelByValue, selectedValue, onSelect }) => {
  const [isOpen, setIsOpen] = useState(false);

  const selectValue = value => {
    setIsOpen(false);
    onSelect(value);
  };

  return (
    <>
      <MenuRow
        icon={icon}
        label={label}
        value={labelByValue[selectedValue]}
        accessory={<Icon name="chevron-right" />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={label}>
          {Object.entries(labelByValue).map(([value, valueLabel]) => (
            <RadioRow
              key={value}
              label={valueLabel}
              isChecked={value === selectedValue}
              onPress={() => selectValue(value)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
};

export default ChoiceRow;
