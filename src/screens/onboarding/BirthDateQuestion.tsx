import { describeRefusal } from '@daylit/domain/contract/refusalMessages';
import { calculateAge, findBirthDateRefusal } from '@daylit/domain/profile/age';
import {
  birthDateFieldsSchema,
  type BirthDateFields,
} from '@daylit/domain/profile/birthDateFields';
import { useIsFocused } from '@react-navigation/native';
import { parseISO } from 'date-fns/parseISO';
import { useRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { TextField } from '../../components/TextField';
import { spacing } from '../../config/theme';
import { useAnswerValidation } from '../../hooks/onboarding/useAnswerValidation';
import { useOnboardingDraft } from '../../hooks/onboarding/useOnboardingDraft';
import { useConfirm } from '../../hooks/useConfirm';
import { formatLongDate } from '../../utils/formatDate';
import { OnboardingPage } from './OnboardingPage';
import type { QuestionProps } from './onboardingSteps';

export function BirthDateQuestion({ onDone }: QuestionProps) {
  const confirm = useConfirm();
  const isFocused = useIsFocused();
  const { draft, updateDraft, currentDate } = useOnboardingDraft();
  const fields = draft.birthDateFields;
  const monthRef = useRef<TextInput>(null);
  const yearRef = useRef<TextInput>(null);

  async function confirmAge(birthDate: string) {
    const isConfirmed = await confirm({
      title: `You’re ${calculateAge(birthDate, currentDate)}?`,
      message: `Born on ${formatLongDate(parseISO(birthDate))}. You can’t change this later.`,
      confirmLabel: 'Yes, that’s right',
      cancelLabel: 'Change it',
    });
    if (isConfirmed) onDone();
  }

  const adultBirthDateSchema = birthDateFieldsSchema.superRefine((birthDate, context) => {
    const code = findBirthDateRefusal(birthDate, currentDate);
    if (code) context.addIssue(describeRefusal({ code }));
  });
  const { submitAnswer, error } = useAnswerValidation(
    adultBirthDateSchema,
    fields,
    (birthDate) => void confirmAge(birthDate),
  );

  function changeField(name: keyof BirthDateFields, text: string, nextInput?: TextInput | null) {
    updateDraft({ birthDateFields: { ...fields, [name]: text } });
    if (text.length === 2) nextInput?.focus();
  }

  const inputProps = {
    inputMode: 'numeric',
    selectTextOnFocus: true,
    onSubmitEditing: submitAnswer,
  } as const;

  return (
    <OnboardingPage
      step="birthDate"
      title="When were you born?"
      subtitle="People see your age, never your birthday."
      footer={<Button label="Continue" onPress={submitAnswer} />}
    >
      <View style={styles.fields}>
        <TextField
          {...inputProps}
          label="Day"
          placeholder="DD"
          value={fields.day}
          onChangeText={(text) => changeField('day', text, monthRef.current)}
          autoFocus={isFocused}
          textContentType="birthdateDay"
          maxLength={2}
          style={styles.shortField}
        />
        <TextField
          {...inputProps}
          ref={monthRef}
          label="Month"
          placeholder="MM"
          value={fields.month}
          onChangeText={(text) => changeField('month', text, yearRef.current)}
          textContentType="birthdateMonth"
          maxLength={2}
          style={styles.shortField}
        />
        <TextField
          {...inputProps}
          ref={yearRef}
          label="Year"
          placeholder="YYYY"
          value={fields.year}
          onChangeText={(text) => changeField('year', text)}
          textContentType="birthdateYear"
          maxLength={4}
          style={styles.yearField}
        />
      </View>
      <FieldError message={error} />
    </OnboardingPage>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  shortField: { flex: 3 },
  yearField: { flex: 4 },
});
