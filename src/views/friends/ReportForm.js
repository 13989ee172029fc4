import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { reportCommentSchema } from '../../../functions/shared/schemas/fields.js';
import { REPORT_CATEGORIES } from '../../../functions/shared/schemas/reports.js';
import { validateInput } from '../../../functions/shared/validateInput.js';
import Button from '../components/Button';
import FormMessage from '../components/FormMessage';
import RadioRow from '../components/RadioRow';
import Text from '../components/Text';
import TextField from '../components/TextField';
import useErrorText from '../hooks/useErrorText';
import useSubmission from '../hooks/useSubmission';

const EMPTY_VALUES = { category: null, comment: '' };

const ReportForm = ({ description, initialValues = EMPTY_VALUES, onChange, onSubmit }) => {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const [values, setValues] = useState(initialValues);
  const { submit, error } = useSubmission(onSubmit);
  const comment = validateInput(reportCommentSchema, values.comment);

  const updateValues = changes => {
    const nextValues = { ...values, ...changes };
    setValues(nextValues);
    onChange(nextValues);
  };

  return (
    <>
      <Text variant="secondary" color="onSurfaceVariant" style={styles.description}>
        {description}
      </Text>
      <View role="radiogroup" aria-label={t('friends.report.reason')}>
        {REPORT_CATEGORIES.map(category => (
          <RadioRow
            key={category}
            label={t(`friends.report.categories.${category}`)}
            isChecked={category === values.category}
            onPress={() => updateValues({ category })}
          />
        ))}
      </View>
      <View style={styles.footer}>
        <TextField
          label={t('friends.report.comment')}
          value={values.comment}
          onChangeText={text => updateValues({ comment: text })}
          errorText={comment.reason && getErrorText(comment)}
          multiline
          style={styles.comment}
        />
        <FormMessage text={error && getErrorText(error)} />
        <Button
          label={t('friends.report.send')}
          disabled={!values.category || Boolean(comment.reason)}
          onPress={() => submit({ category: values.category, comment: comment.value })}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  description: { paddingHorizontal: 16, paddingBottom: 8 },
  footer: { gap: 16, paddingHorizontal: 16, paddingTop: 8 },
  comment: { minHeight: 56, maxHeight: 120, paddingTop: 4, textAlignVertical: 'top' },
});

export default ReportForm;
