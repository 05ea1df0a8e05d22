import { PROFILE_LIMITS } from '@daylit/domain/limits/profile';
import { GENDERS } from '@daylit/domain/model/user';
import { GENDER_LABELS, SEEKING_LABELS } from '@daylit/domain/profile/genderLabels';
import { xor } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { FieldError } from '../../components/FieldError';
import { TextField } from '../../components/TextField';
import { spacing } from '../../config/theme';
import type { ProfileForm } from '../../hooks/photos/useProfileForm';

type AboutFieldsProps = { form: ProfileForm };

export function AboutFields({ form: { values, changeValues, getFieldError } }: AboutFieldsProps) {
  return (
    <>
      <TextField
        label="Name"
        value={values.name}
        onChangeText={(name) => changeValues({ name })}
        error={getFieldError('name')}
        autoComplete="given-name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        multiline
        label="Bio"
        placeholder="What would you like to be asked about?"
        value={values.bio}
        onChangeText={(bio) => changeValues({ bio })}
        error={getFieldError('bio')}
        characterLimit={PROFILE_LIMITS.maxBioLength}
      />
      <View style={styles.field}>
        <AppText variant="label" tone="secondary">
          Gender
        </AppText>
        <ChipRow role="radiogroup" aria-label="Gender">
          {GENDERS.map((gender) => (
            <Chip
              key={gender}
              role="radio"
              label={GENDER_LABELS[gender]}
              selected={values.gender === gender}
              onPress={() => changeValues({ gender })}
            />
          ))}
        </ChipRow>
      </View>
      <View style={styles.field}>
        <AppText variant="label" tone="secondary">
          Who you want to see
        </AppText>
        <ChipRow role="group" aria-label="Who you want to see">
          {GENDERS.map((gender) => (
            <Chip
              key={gender}
              label={SEEKING_LABELS[gender]}
              selected={values.seeking.includes(gender)}
              onPress={() => changeValues({ seeking: xor(values.seeking, [gender]) })}
            />
          ))}
        </ChipRow>
        <FieldError message={getFieldError('seeking')} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
